import { colour, size } from '@farm/shared/tokens';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n';
import { Row, Touchable } from '@/ui';

const SCALE = [1, 2, 3, 4, 5];

function OneStar({ isLit }: { isLit: boolean }): ReactNode {
  return (
    <Star
      aria-hidden
      size={36}
      strokeWidth={1.25}
      color={colour.textMuted}
      fill={isLit ? colour.gold : colour.page}
    />
  );
}

export function GivenStars({ stars }: { stars: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="img" aria-label={t('tracking.completion.stars', { stars })} style={styles.row}>
      {SCALE.map((star) => (
        <OneStar key={star} isLit={star <= stars} />
      ))}
    </Row>
  );
}

export function StarChoice({
  stars,
  onChoose,
}: {
  stars: number;
  onChoose: (stars: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('tracking.completion.rate')} gap="xs" style={styles.row}>
      {SCALE.map((star) => (
        <Touchable
          key={star}
          role="radio"
          label={t('tracking.completion.stars', { stars: star })}
          selected={star === stars}
          style={styles.target}
          onPress={() => onChoose(star)}
        >
          <OneStar isLit={star <= stars} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  target: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
