import { formatRupees } from '@farm/shared';
import { colour, radius, space } from '@farm/shared/tokens';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n';
import { Column, Icon, Row, Text } from '@/ui';

export function PriceChange({ before, after }: { before: number; after: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column role="alert" gap="xs" testID="price-change" style={styles.box}>
      <Text variant="strong" centred>
        {t('quote.changed.title')}
      </Text>
      <Row>
        <Column grow>
          <Text variant="caption" tone="muted" centred>
            {t('quote.changed.before')}
          </Text>
          <Text variant="section" tone="muted" centred style={styles.struck}>
            {formatRupees(before)}
          </Text>
        </Column>
        <Icon icon={ArrowRight} />
        <Column grow>
          <Text variant="caption" tone="muted" centred>
            {t('common.now')}
          </Text>
          <Text variant="section" centred>
            {formatRupees(after)}
          </Text>
        </Column>
      </Row>
      <Text variant="small" centred>
        {t('quote.changed.message')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.sm, borderRadius: radius.card, borderWidth: 2, borderColor: colour.gold },
  struck: { textDecorationLine: 'line-through' },
});
