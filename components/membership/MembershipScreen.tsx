import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { AppThunk } from '../../store';
import { cancelRenewal, restorePurchases, subscribe, usePlansQuery } from '../../store/billing';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsVip } from '../../store/membership';
import type { PlanId } from '../../store/model/entitlement';
import { common, joined } from '../../store/model/text/common';
import { membership, planNames, privileges } from '../../store/model/text/membership';
import type { Plan } from '../../store/services/billing.types';
import { selectLanguage } from '../../store/settings';
import { Button } from '../ui/Button';
import { Loading, Notice } from '../ui/Notice';
import { goBack, Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { color, radius, space } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useBusy } from '../ui/useBusy';
import { useMemberStatus } from './useMemberStatus';

function PlanCard({ plan, chosen, onPress }: { plan: Plan; chosen: boolean; onPress: () => void }) {
  const name = planNames[plan.productId];
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      label={joined(', ', name, plan.price)}
      onPress={onPress}
      style={[styles.plan, chosen && styles.chosen]}
    >
      <Text preset="heading">{name}</Text>
      <Text preset="heading" tone={chosen ? 'accent' : 'text'}>
        {plan.price}
      </Text>
    </Touchable>
  );
}

function Offer() {
  const dispatch = useAppDispatch();
  const {
    data: plans,
    isError,
    refetch,
  } = usePlansQuery(useAppSelector(selectLanguage), { refetchOnMountOrArgChange: true });
  const [chosen, setChosen] = useState<PlanId>('monthly');
  const [busy, run] = useBusy();
  const join = (errand: AppThunk<Promise<boolean>>) => run(async () => (await dispatch(errand)) && goBack());

  if (isError) {
    return (
      <Notice title={membership.storeFailed}>
        <Button label={common.retry} onPress={refetch} />
      </Notice>
    );
  }
  if (!plans) return <Loading />;
  return (
    <>
      {plans.map((plan) => (
        <PlanCard
          key={plan.productId}
          plan={plan}
          chosen={plan.productId === chosen}
          onPress={() => setChosen(plan.productId)}
        />
      ))}
      <Text preset="label" tone="muted">
        {joined(
          ' ',
          ...(plans.some(({ hasTrial }) => hasTrial) ? [membership.trialNote] : []),
          membership.renewalNote,
        )}
      </Text>
      <Button
        kind="primary"
        label={membership.subscribe}
        busy={busy}
        onPress={() => join(subscribe(chosen))}
      />
      <Button
        kind="quiet"
        label={membership.restore}
        disabled={busy}
        onPress={() => join(restorePurchases())}
      />
    </>
  );
}

function Renewal() {
  const dispatch = useAppDispatch();
  const { productId, willRenew } = useAppSelector((state) => state.membership.entitlement) ?? {};
  const [busy, run] = useBusy();
  const errand = willRenew || !productId ? cancelRenewal() : subscribe(productId);
  return (
    <Button
      label={willRenew ? membership.cancel : membership.resume}
      busy={busy}
      onPress={() => run(() => dispatch(errand))}
    />
  );
}

export function MembershipScreen() {
  const isVip = useAppSelector(selectIsVip);
  const status = useMemberStatus();
  return (
    <Screen title={membership.title}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text preset="display">{membership.pitch}</Text>
        <Text tone="muted">{status}</Text>
        <View style={styles.privileges}>
          {privileges.map((privilege) => (
            <View key={privilege.en} style={styles.privilege}>
              <Check size={18} color={color.accent} />
              <Text style={styles.words}>{privilege}</Text>
            </View>
          ))}
        </View>
        {isVip ? <Renewal /> : <Offer />}
        <Text preset="label" center>
          {membership.noCharge}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, gap: space.md },
  privileges: { gap: space.sm, paddingVertical: space.md },
  privilege: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  plan: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.lg,
    borderWidth: 1,
    borderColor: color.rule,
    borderRadius: radius.md,
    backgroundColor: color.surface,
  },
  chosen: { borderColor: color.accent, backgroundColor: color.accentWash },
});
