import { LIMITS } from '@farm/shared';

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
