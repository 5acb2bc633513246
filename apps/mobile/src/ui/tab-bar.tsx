import { colour, radius, space } from '@farm/shared/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconShape } from './icon';
import { pageWidth } from './layout';
import { BAR_GROWTH, Text } from './text';
import { Touchable } from './touchable';

export interface Tab {
  name: string;
  label: string;
  icon: IconShape;
}

interface TabBarProps {
  tabs: readonly Tab[];
  current: string | undefined;
  onChoose: (name: string) => void;
}

export function TabBar({ tabs, current, onChoose }: TabBarProps): ReactNode {
  const clearance = { paddingBottom: useSafeAreaInsets().bottom };
  return (
    <View style={[styles.bar, clearance]}>
      <View role="tablist" style={[pageWidth.narrow, styles.tabs]}>
        {tabs.map(({ name, label, icon }) => {
          const selected = name === current;
          const tone = selected ? 'green' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              selected={selected}
              style={styles.tab}
              onPress={() => onChoose(name)}
            >
              <View style={[styles.pill, selected && styles.chosen]}>
                <Icon icon={icon} size={22} tone={tone} />
              </View>
              <Text variant="caption" tone={tone} maxFontSizeMultiplier={BAR_GROWTH} centred>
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
  bar: { backgroundColor: colour.page, borderTopWidth: 1, borderTopColor: colour.hairline },
  tabs: { flexDirection: 'row' },
  // A tab with a long word takes more of the bar, so that the word is not broken.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs / 2,
    paddingVertical: space.xs,
  },
  pill: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.round },
  chosen: { backgroundColor: colour.mint },
});
