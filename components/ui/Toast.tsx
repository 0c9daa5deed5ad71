import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastEnded } from '../../store/toast';
import { Text } from './Text';
import { color, radius, space } from './tokens';
import { useWords } from './useWords';

const SHOWN_MS = 4000;
const ABOVE_CONTROLS = 132;

export function Toast() {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast);
  const { bottom } = useSafeAreaInsets();
  const say = useWords();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(say(toast));
    const timer = setTimeout(() => dispatch(toastEnded()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, say, toast]);

  if (!toast) return null;
  return (
    <View role="alert" style={[styles.toast, { bottom: bottom + ABOVE_CONTROLS }]}>
      <Text preset="label" tone="inverse" center>
        {toast}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: color.text,
    pointerEvents: 'none',
  },
});
