import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { usePagedQuery } from './usePagedQuery';

/** Renders a list whose pages hold `idsByPage`; the cursor is the page index. */
async function renderPagedQuery(idsByPage) {
    const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    const wrapper = ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>;
    const fetchPage = jest.fn(async ({ cursor = 0 }) => ({
        items: idsByPage[cursor].map((id) => ({ id })),
        nextCursor: cursor + 1 < idsByPage.length ? cursor + 1 : null,
    }));
    const { result } = renderHook(() => usePagedQuery({ queryKey: ['tasks'], fetchPage }), { wrapper });
    await waitFor(() => expect(result.current.isSuccess).toBe(true));
    return { result, fetchPage };
}

test('loadMore appends the next page without repeating a row', async () => {
    const { result } = await renderPagedQuery([
        ['a', 'b'],
        ['b', 'c'],
    ]);
    await act(() => result.current.loadMore());
    await waitFor(() => expect(result.current.items.map(({ id }) => id)).toEqual(['a', 'b', 'c']));
});

test('loadMore requests nothing after the last page', async () => {
    const { result, fetchPage } = await renderPagedQuery([['a']]);
    await act(() => result.current.loadMore());
    expect(fetchPage).toHaveBeenCalledTimes(1);
});
