import type { ReactNode } from 'react';
import { useTranslation, useWords } from '@/i18n';
import { Button, Note } from '@/ui';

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
