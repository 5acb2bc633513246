import { colour, radius, space } from '@farm/shared/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useTranslation } from '@/i18n';
import { Column } from './layout';

interface SkeletonProps {
  height?: number;
  width?: DimensionValue;
  round?: boolean;
}

/** A grey block in the place of something that is loading. */
export function Skeleton({ height = space.lg, width, round }: SkeletonProps): ReactNode {
  const extent = { height, width };
  return <View aria-hidden style={[styles.block, extent, round && styles.round]} />;
}

export function SkeletonCards({
  count = 3,
  height = 96,
}: {
  count?: number;
  height?: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.card, backgroundColor: colour.hairline },
  round: { borderRadius: radius.round },
});
