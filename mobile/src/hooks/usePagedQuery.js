import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/** A row whose sort key changes between two page requests can appear on both pages. */
function mergePages(pages) {
    const items = pages.flatMap((page) => page.items);
    return [...new Map(items.map((item) => [item.id, item])).values()];
}

/**
 * Reads a `{ items, nextCursor }` list through `fetchPage({ cursor, signal })`. Other options go to useInfiniteQuery.
 * Returns its result with `items` (all loaded rows) and `loadMore` (for onEndReached).
 */
export function usePagedQuery({ fetchPage, ...queryOptions }) {
    const query = useInfiniteQuery({
        ...queryOptions,
        queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam ?? undefined, signal }),
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
    });
    const items = useMemo(() => mergePages(query.data?.pages ?? []), [query.data]);

    async function loadMore() {
        if (!query.hasNextPage || query.isFetchingNextPage) {
            return;
        }
        if (query.isRefetching) {
            // Joins the refetch in flight. fetchNextPage would cancel it and leave the loaded rows stale.
            await query.refetch({ cancelRefetch: false });
        }
        await query.fetchNextPage({ cancelRefetch: false });
    }

    return { ...query, items, loadMore };
}
