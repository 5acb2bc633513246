import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconDisc, Text, type IconShape } from '@/ui';

interface OutcomeProps {
  icon: IconShape;
  title: string;
  lines: (string | null)[];
  danger?: boolean;
}

/** How a booking ended, at the head of its page. */
export function Outcome({ icon, title, lines, danger }: OutcomeProps): ReactNode {
  return (
    <Column gap="xs" style={styles.middle}>
      <IconDisc icon={icon} size={64} tone={danger ? 'danger' : 'green'} />
      <Text variant="section" heading centred>
        {title}
      </Text>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} tone="muted" centred>
          {line}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ middle: { alignItems: 'center' } });
