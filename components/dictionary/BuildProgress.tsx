import { StyleSheet, View } from 'react-native';
import { libraryApi, useLibraryStatusQuery } from '../../store/library';
import { dictionary } from '../../store/model/text/dictionary';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { space } from '../ui/tokens';

const POLL_MS = 3000;

/** Shown while the backend first builds its library. */
export function BuildProgress() {
  const building = libraryApi.endpoints.libraryStatus.useQueryState().data?.building;
  useLibraryStatusQuery(undefined, { pollingInterval: building ? POLL_MS : 0 });
  if (!building) return null;
  return (
    <View style={styles.progress}>
      <Text preset="small" tone="muted">
        {dictionary.building}
      </Text>
      <ProgressBar label={dictionary.building} {...building} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
