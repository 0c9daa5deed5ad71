import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Frame from 'lucide-react-native/icons/frame';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { common } from '../store/model/text/common';
import { Banner } from './membership/Banner';
import { Text } from './ui/Text';
import { color, COLUMN } from './ui/tokens';
import { Touchable } from './ui/Touchable';

const TABS = [
  { name: 'index', label: common.dictionary, Icon: Search },
  { name: 'rubbings', label: common.rubbings, Icon: BookOpen },
  { name: 'frame', label: common.frame, Icon: Frame },
  { name: 'me', label: common.me, Icon: UserRound },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const current = state.routes[state.index]?.name;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {(current === 'index' || current === 'rubbings') && <Banner />}
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, Icon }) => {
          const tone = name === current ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={name === current}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon size={22} strokeWidth={1.6} color={color[tone]} />
              <Text preset="footnote" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: color.rule,
    backgroundColor: color.ground,
  },
  tabs: { width: '100%', maxWidth: COLUMN, flexDirection: 'row' },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
