import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../test/mockApi';
import { renderScreen } from '../../test/renderScreen';
import { apiClient } from '../api/client';
import { usePagedQuery } from '../hooks/usePagedQuery';
import { PagedList } from './PagedList';
import { Text } from './Text';

const FIRST_PAGE = { items: [{ id: 'first' }], nextCursor: 'cursor' };

function ListScreen() {
    const query = usePagedQuery({
        queryKey: ['rows'],
        fetchPage: ({ cursor }) => apiClient.get('/rows', { params: { cursor } }),
    });
    return <PagedList query={query} renderItem={({ item }) => <Text>{item.id}</Text>} empty={{ title: 'No rows' }} />;
}

function renderPages(firstPage, secondPage) {
    return renderScreen(ListScreen, { api: { 'GET /rows': ({ params }) => (params.cursor ? secondPage : firstPage) } });
}

test('shows the empty state for a list without items', async () => {
    await renderPages({ items: [], nextCursor: null });

    expect(await screen.findByText('No rows')).toBeOnTheScreen();
});

test('loads the next page when the end of the list is visible', async () => {
    await renderPages(FIRST_PAGE, { items: [{ id: 'second' }], nextCursor: null });

    expect(await screen.findByText('second')).toBeOnTheScreen();
});

test('keeps the loaded rows when the next page fails', async () => {
    await renderPages(FIRST_PAGE, createErrorResponse(429, 'Please wait a moment.'));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('first')).toBeOnTheScreen();
});
