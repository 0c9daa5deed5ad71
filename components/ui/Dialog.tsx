import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '../../store/model/text/common';
import { Button } from './Button';
import { Text } from './Text';
import { color, radius, space } from './tokens';
import { useWords, type Label } from './useWords';

interface Props {
  title: Label;
  message?: Label;
  /** Fields, rows and buttons; the dialog adds the one that closes it. */
  children?: ReactNode;
  closeLabel?: Label;
  onClose: () => void;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, message, children, closeLabel = common.cancel, onClose }: Props) {
  const say = useWords();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={say(title)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View
          style={[styles.card, { marginTop: insets.top + space.xl, marginBottom: insets.bottom + space.xl }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" preset="title">
              {title}
            </Text>
            {message && <Text tone="muted">{message}</Text>}
            {children}
          </ScrollView>
          <Button kind="quiet" label={closeLabel} onPress={onClose} style={styles.close} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: color.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.md,
    backgroundColor: color.ground,
  },
  content: { padding: space.xl, paddingBottom: space.xs, gap: space.md },
  close: { margin: space.sm },
});
