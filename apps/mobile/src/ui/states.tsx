import { space } from '@farm/shared/tokens';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation, useWords } from '@/i18n';
import { Button, type Offer } from './button';
import { IconDisc, type IconShape } from './icon';
import { Column } from './layout';
import { SkeletonCards } from './skeleton';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconShape;
  title: string;
  message?: string;
  action?: Offer;
  danger?: boolean;
}

export function EmptyState({ icon, title, message, action, danger }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" style={styles.state}>
      <IconDisc icon={icon} size={80} tone={danger ? 'danger' : 'green'} />
      <Column gap="xs" style={styles.words}>
        <Text variant="section" heading centred>
          {title}
        </Text>
        {message ? (
          <Text tone="muted" centred>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button kind="outlined" style={styles.action} {...action} />}
    </Column>
  );
}

export function FailedState(props: { error: unknown; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      danger
      icon={CloudOff}
      title={t('common.loadFailed')}
      message={useWords().failure(props.error)}
      action={{ label: t('common.retry'), onPress: () => void props.onRetry() }}
    />
  );
}

interface QueryViewProps<Data> {
  /** What a query hook returns. */
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, which stays up when a refetch fails; or else its loading or failure. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const { currentData, error, isFetching, refetch } = query;
  if (currentData !== undefined) return children(currentData);
  if (error && !isFetching) return <FailedState error={error} onRetry={refetch} />;
  return skeleton ?? <SkeletonCards />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.xl },
  words: { width: '100%', maxWidth: 360 },
  action: { minWidth: 180, paddingHorizontal: space.xl },
});
