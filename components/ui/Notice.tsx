import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isUnreachable } from '../../store/model/failure';
import { common } from '../../store/model/text/common';
import { Button } from './Button';
import { Text } from './Text';
import { color, space } from './tokens';
import { useWords, type Label } from './useWords';

interface Props {
  icon?: LucideIcon;
  title: Label;
  detail?: Label;
  /** The next step. */
  children?: ReactNode;
}

/** An empty, offline or failed state. */
export function Notice({ icon: Icon, title, detail, children }: Props) {
  return (
    <View style={styles.notice}>
      {Icon && <Icon size={32} strokeWidth={1.25} color={color.muted} />}
      <Text preset="heading" center aria-live="polite">
        {title}
      </Text>
      {detail && (
        <Text preset="label" tone="muted" center>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Loading({ label }: { label?: Label }) {
  const say = useWords();
  return (
    <View style={styles.notice}>
      <ActivityIndicator aria-label={say(label ?? common.loading)} color={color.accent} />
      {label && (
        <Text preset="label" tone="muted" center>
          {label}
        </Text>
      )}
    </View>
  );
}

interface FailedProps {
  error: unknown;
  onRetry: () => void;
  /** What to say when the backend is out of reach. */
  offline?: Label;
}

/** A request that failed. */
export function Failed({ error, onRetry, offline = common.unreachable }: FailedProps) {
  const unreachable = isUnreachable(error);
  return (
    <Notice icon={unreachable ? CloudOff : TriangleAlert} title={unreachable ? offline : common.serverFailed}>
      <Button label={common.retry} onPress={onRetry} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
});
