import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { EmptyState, QueryView, Screen, type IconShape } from '@/ui';

interface WorkListProps<Item> {
  title: string;
  filters?: ReactNode;
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
  items: Item[] | undefined;
  empty: { icon: IconShape; title: string };
  renderItem: (item: Item) => ReactNode;
  children?: ReactNode;
}

/** A tab of things waiting for a verifier. Tabs stay mounted, so it reloads whenever it is shown. */
export function WorkList<Item>(props: WorkListProps<Item>): ReactNode {
  const { title, filters, query, items, empty, renderItem, children } = props;
  const { t } = useTranslation();
  const { refetch } = query;
  const reload = useCallback(() => void refetch(), [refetch]);
  useFocusEffect(reload);
  return (
    <Screen title={title} onRefresh={refetch}>
      {filters}
      <QueryView query={{ ...query, currentData: items }}>
        {(loaded) =>
          loaded.length > 0 ? (
            loaded.map(renderItem)
          ) : (
            <EmptyState
              {...empty}
              message={t('verifier.emptyHint')}
              action={{ label: t('verifier.refresh'), onPress: reload }}
            />
          )
        }
      </QueryView>
      {children}
    </Screen>
  );
}
