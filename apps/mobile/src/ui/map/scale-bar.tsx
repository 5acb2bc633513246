import { formatWhole } from '@farm/shared';
import { colour, space } from '@farm/shared/tokens';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Text } from '../text';
import { scaleOf } from './grid';
import { useViewport } from './viewport-context';

export const ScaleBar = memo(function ScaleBar({ footer }: { footer: number }): ReactNode {
  const { t } = useTranslation();
  const { metres, pixels } = scaleOf(useViewport());
  const [place, length] = [{ bottom: footer + space.xs }, { width: pixels }];
  return (
    <View aria-hidden style={[styles.scale, place]}>
      <View style={[styles.bar, length]} />
      <Text variant="caption" testID="map-scale">
        {metres < 1000
          ? t('marker.metres', { amount: metres })
          : t('common.quantity.km', { amount: formatWhole(metres / 1000) })}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    left: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: colour.page,
    opacity: 0.85,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colour.text },
});
