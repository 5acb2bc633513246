import { LIMITS } from '@farm/shared';
import type { ReactNode } from 'react';
import { useTranslation, useWords } from '@/i18n';
import { Button, Note } from '@/ui';

interface Paging<Item> {
  initialPageParam: string | null;
  getNextPageParam: (page: Item[]) => string | undefined;
}

/** Each page is asked for by the last item of the one before. */
export function pagedBy<Item>(keyOf: (item: Item) => string): Paging<Item> {
  return {
    initialPageParam: null,
    getNextPageParam: (page) => {
      const last = page[LIMITS.pageSize - 1];
      return last && keyOf(last);
    },
  };
}

export interface PagedQuery {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  error?: unknown;
  fetchNextPage: () => unknown;
}

export function MoreButton({ query }: { query: PagedQuery }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  if (!query.hasNextPage) return null;
  return (
    <>
      {query.error ? <Note tone="danger">{words.failure(query.error)}</Note> : null}
      <Button
        kind="plain"
        label={t('verifier.more')}
        busy={query.isFetchingNextPage}
        onPress={() => void query.fetchNextPage()}
      />
    </>
  );
}
