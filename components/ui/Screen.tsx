import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '../../store/model/text/common';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { color, COLUMN, space } from './tokens';
import type { Label } from './useWords';

interface Props {
  title: Label;
  /** A tab's own screen: a large title, no way back, and the tab bar below it. */
  tab?: boolean;
  actions?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** A screen that a link opened has nothing behind it, and goes home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** The width of a screen's content. */
export function useColumnWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width - left - right, COLUMN);
}

export function Screen({ title, tab, actions, onBack = goBack, children }: Props) {
  const insets = useSafeAreaInsets();
  const width = useColumnWidth();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: tab ? 0 : insets.bottom }]}>
      <View style={[styles.column, { width }]}>
        <View style={[styles.header, tab && styles.tabHeader]}>
          {!tab && <IconButton icon={ChevronLeft} label={common.back} onPress={onBack} />}
          <Text role="heading" preset={tab ? 'title' : 'heading'} numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: color.ground },
  column: { flex: 1 },
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  tabHeader: { paddingLeft: space.lg },
  title: { flex: 1 },
});
