import { formatRupees, type Price } from '@farm/shared';
import { colour, radius, space, typeScale } from '@farm/shared/tokens';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n';
import { priceWords } from '@/i18n/price-words';
import { Card } from './card';
import { Icon } from './icon';
import { Column, Divider, Row } from './layout';
import { Text } from './text';

interface FixedPriceProps {
  price: Price;
  /**
   * `compact` sits in a card's corner and `line` across a screen. `card` shows the whole sum, and
   * `slip` does so with a total that can be read at arm's length.
   */
  variant?: 'compact' | 'line' | 'card' | 'slip';
}

function Locked({ variant }: { variant: 'caption' | 'label' | 'strong' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon icon={Lock} tone="green" size={typeScale[variant].fontSize} />
      <Text variant={variant} tone="green">
        {t('price.fixed')}
      </Text>
    </Row>
  );
}

function Total(props: {
  total: number;
  variant: 'section' | 'title' | 'display' | 'poster';
}): ReactNode {
  return (
    <Text testID="fixed-price" variant={props.variant} style={styles.money}>
      {formatRupees(props.total)}
    </Text>
  );
}

function SumLine({
  label,
  amount,
  isReplaced,
}: {
  label: string;
  amount: number;
  isReplaced?: boolean;
}): ReactNode {
  return (
    <Row top spread gap="md">
      <Text tone="muted">{label}</Text>
      <Text
        variant="strong"
        tone={isReplaced ? 'muted' : 'default'}
        style={[styles.money, isReplaced && styles.struck]}
      >
        {formatRupees(amount)}
      </Text>
    </Row>
  );
}

function Workings({ price, isSlip }: { price: Price; isSlip: boolean }): ReactNode {
  const { t } = useTranslation();
  const { sum, subtotal, minimum, included } = priceWords(price);
  return (
    <Card>
      <SumLine label={sum} amount={subtotal} isReplaced={minimum !== null} />
      {minimum && (
        <Column>
          <SumLine label={t('price.minimum')} amount={price.minCharge} />
          <Text variant="small" tone="muted">
            {minimum}
          </Text>
        </Column>
      )}
      <Divider />
      <Row wrap spread style={[styles.tight, isSlip && styles.stacked]}>
        <Locked variant="strong" />
        <Total total={price.total} variant={isSlip ? 'poster' : 'display'} />
      </Row>
      <Row top>
        <Icon icon={Check} tone="green" size={18} />
        <Text variant="small" tone="muted" grow>
          {included}
        </Text>
      </Row>
    </Card>
  );
}

/** The one way that a rent is shown, to farmer and driver alike, from the quote to the history. */
export function FixedPrice({ price, variant = 'card' }: FixedPriceProps): ReactNode {
  const { t } = useTranslation();
  if (variant === 'card' || variant === 'slip') {
    return <Workings price={price} isSlip={variant === 'slip'} />;
  }
  if (variant === 'compact') {
    return (
      <Column style={styles.corner}>
        <Total total={price.total} variant="section" />
        <Locked variant="caption" />
      </Column>
    );
  }
  const { sum, minimum } = priceWords(price);
  return (
    <Row wrap spread style={[styles.band, styles.tight]}>
      <Column style={styles.sum}>
        <Locked variant="label" />
        <Text variant="small" tone="green">
          {minimum ? t('price.minimum') : sum}
        </Text>
      </Column>
      <Total total={price.total} variant="title" />
    </Row>
  );
}

const styles = StyleSheet.create({
  money: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  tight: { rowGap: 0 },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap' },
  sum: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  corner: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%' },
  band: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.input,
    backgroundColor: colour.mint,
  },
});
