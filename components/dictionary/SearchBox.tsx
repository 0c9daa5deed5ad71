import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { dictionary } from '../../store/model/text/dictionary';
import { searched } from '../../store/search';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { space } from '../ui/tokens';

/** The field is never limited or rewritten while typing, which would break a pinyin keyboard's composition. */
export function SearchBox() {
  const dispatch = useAppDispatch();
  const submitted = useAppSelector((state) => state.search.text);
  const [field, setField] = useState({ text: submitted, submitted });
  if (field.submitted !== submitted) setField({ text: submitted, submitted });

  const type = (text: string) => setField({ text, submitted });
  function submit() {
    Keyboard.dismiss();
    dispatch(searched({ text: field.text }));
  }
  function clear() {
    type('');
    dispatch(searched({ text: '', calligrapherId: null }));
  }

  return (
    <View style={styles.box}>
      <View style={styles.field}>
        <Field
          search
          label={dictionary.prompt}
          value={field.text}
          onChangeText={type}
          onSubmitEditing={submit}
          onClear={clear}
        />
      </View>
      <Button kind="primary" label={dictionary.search} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
  field: { flex: 1 },
});
