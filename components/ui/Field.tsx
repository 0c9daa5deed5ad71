import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { common } from '../../store/model/text/common';
import { IconButton } from './IconButton';
import { color, radius, space, TOUCH, type } from './tokens';
import { useWords, type Label } from './useWords';

interface Props extends Omit<TextInputProps, 'placeholder' | 'style'> {
  /** Names the field, and shows in it while it is empty. */
  label: Label;
  value: string;
  onChangeText: (text: string) => void;
  /** Makes it a search box. */
  search?: boolean;
  onClear?: () => void;
  ref?: Ref<TextInput>;
}

export function Field({ label, search, onClear, ...rest }: Props) {
  const say = useWords();
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={say(label)}
        placeholder={say(label)}
        placeholderTextColor={color.muted}
        selectionColor={color.accent}
        style={[styles.input, search && styles.searchInput]}
        {...(search && { role: 'searchbox', enterKeyHint: 'search', autoCapitalize: 'none' })}
        {...rest}
      />
      {search && (
        <View style={styles.lead}>
          <Search size={18} strokeWidth={1.75} color={color.muted} />
        </View>
      )}
      {search && rest.value !== '' && (
        <IconButton
          icon={X}
          tone="muted"
          label={common.clear}
          onPress={onClear ?? (() => rest.onChangeText(''))}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: color.outline,
    borderRadius: radius.md,
    backgroundColor: color.surface,
    outlineColor: color.accent,
    color: color.text,
    fontSize: type.body.fontSize,
  },
  searchInput: { paddingLeft: 38, paddingRight: TOUCH },
  lead: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
