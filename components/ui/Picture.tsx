import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { common } from '../../store/model/text/common';
import { backendUrl } from '../../store/services/backend';
import { files } from '../../store/services/files';
import { Text } from './Text';
import { color } from './tokens';
import { useWords, type Label } from './useWords';

/** An address for a stored file: undefined while it is looked for, and null when it is not there. */
function useFileUri(path: string | undefined): string | null | undefined {
  const [found, setFound] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    if (!path) return;
    let wanted = true;
    const opening = files.uri(path).catch(() => null);
    opening.then((uri) => wanted && setFound({ path, uri }));
    return () => {
      wanted = false;
      opening.then((uri) => uri && files.release(uri));
    };
  }, [path]);
  if (!path) return null;
  return found?.path === path ? found.uri : undefined;
}

interface Props extends Pick<ImageProps, 'contentFit' | 'allowDownscaling'> {
  /** A stored file, which is preferred. */
  file?: string;
  /** An address from the backend. */
  url?: string;
  /** Left out where the control round the picture names it. */
  label?: Label;
  style?: StyleProp<ViewStyle>;
  /** Where the placeholder goes, if not where the image would. */
  missingStyle?: StyleProp<ViewStyle>;
}

/** An image that says "Offline" when it cannot be had, and tries again once the connection is back. */
export function Picture({
  file,
  url,
  label = '',
  style,
  missingStyle = style,
  contentFit = 'contain',
  ...rest
}: Props) {
  const say = useWords();
  const stored = useFileUri(file);
  const online = useAppSelector((state) => state.api.config.online);
  const uri = stored === null && url ? backendUrl(url) : stored;
  const attempt = `${online} ${uri}`;
  const [failed, setFailed] = useState<string>();

  if (uri === null || failed === attempt) {
    return (
      <View style={[styles.missing, missingStyle]}>
        <Text preset="footnote" tone="muted">
          {common.offline}
        </Text>
      </View>
    );
  }
  return (
    <View style={style}>
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel={say(label)}
          contentFit={contentFit}
          draggable={false}
          onError={() => setFailed(attempt)}
          style={StyleSheet.absoluteFill}
          {...rest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  missing: { alignItems: 'center', justifyContent: 'center', backgroundColor: color.sunken },
});
