import type { LngLat } from '@farm/shared';
import { colour, radius, space } from '@farm/shared/tokens';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text';
import { Anchor } from './surface';

interface MapLabelProps {
  position: LngLat;
  text: string;
  /** For the map's own names, which must not compete with what is marked. */
  quiet?: boolean;
}

const Face = memo(function Face({ text, quiet }: Omit<MapLabelProps, 'position'>): ReactNode {
  return (
    <View collapsable={false} style={[styles.label, quiet && styles.quiet]}>
      <Text variant="caption" numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
});

/** A view and not a text layer, which would need glyphs from the network. */
export function MapLabel({ position, ...face }: MapLabelProps): ReactNode {
  return (
    <Anchor position={position}>
      <Face {...face} />
    </Anchor>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: 160,
    paddingHorizontal: space.xs + 2,
    borderRadius: radius.round,
    backgroundColor: colour.page,
  },
  quiet: { borderRadius: space.xs, opacity: 0.8 },
});
