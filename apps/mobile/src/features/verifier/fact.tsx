import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text } from '@/ui';

export function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row wrap spread style={styles.fact}>
      <Text tone="muted">{label}</Text>
      <Text variant="strong" selectable>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ fact: { rowGap: 0 } });
