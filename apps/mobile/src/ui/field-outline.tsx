import { OUTLINE_SIZE, type Outline } from '@farm/shared';
import { colour, radius } from '@farm/shared/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useTranslation } from '@/i18n';

const MARGIN = 18;
const EXTENT = OUTLINE_SIZE + 2 * MARGIN;
const EDGE_WIDTH = 2;

/** The field's shape, north up, with nothing that says where it is. */
export function FieldOutline({ outline, size }: { outline: Outline; size: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('price.outline')} style={styles.ground}>
      <Svg width={size} height={size} viewBox={`${-MARGIN} ${-MARGIN} ${EXTENT} ${EXTENT}`}>
        <Polygon
          points={outline.join(' ')}
          fill={colour.leaf}
          fillOpacity={0.3}
          stroke={colour.action}
          strokeWidth={(EDGE_WIDTH * EXTENT) / size}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { alignItems: 'center', borderRadius: radius.input, backgroundColor: colour.mint },
});
