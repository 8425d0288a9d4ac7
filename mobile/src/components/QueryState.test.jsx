import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../test/mockApi';
import { renderScreen, setOnline } from '../../test/renderScreen';
import { apiClient } from '../api/client';
import { queryClient } from '../api/queryClient';
import { QueryState } from './QueryState';
import { Text } from './Text';

const REPORT = { title: 'Annual report' };
const REFUSAL = createErrorResponse(429, 'Please wait a moment.');

function ReportScreen() {
    const query = useQuery({ queryKey: ['report'], queryFn: () => apiClient.get('/report') });
    return (
        <QueryState query={query} notFound={{ title: 'This report is gone' }}>
            {(report) => <Text>{report.title}</Text>}
        </QueryState>
    );
}

function renderWithResponses(firstResponse, laterResponse, options) {
    const respond = jest.fn().mockReturnValueOnce(firstResponse).mockReturnValue(laterResponse);
    return renderScreen(ReportScreen, { api: { 'GET /report': respond }, ...options });
}

test('shows a skeleton while the request is pending', async () => {
    await renderWithResponses(new Promise(() => {}));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the message of a failed request', async () => {
    await renderWithResponses(REFUSAL);

    expect(await screen.findByText('Please wait a moment.')).toBeOnTheScreen();
});

test('Retry loads the data after an error', async () => {
    await renderWithResponses(REFUSAL, REPORT);

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Annual report')).toBeOnTheScreen();
});

test('offers no Retry after a 403', async () => {
    await renderWithResponses(createErrorResponse(403, 'Only managers can do this.'));

    expect(await screen.findByText('Only managers can do this.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('shows the offline state until the connection returns', async () => {
    await renderWithResponses(REPORT, REPORT, { isOnline: false });
    expect(screen.getByText('No connection')).toBeOnTheScreen();

    setOnline(true);

    expect(await screen.findByText('Annual report')).toBeOnTheScreen();
});

test('replaces cached data when a refetch returns 404', async () => {
    await renderWithResponses(REPORT, createErrorResponse(404, 'Not found'));
    await screen.findByText('Annual report');

    await act(() => queryClient.refetchQueries());

    expect(await screen.findByText('This report is gone')).toBeOnTheScreen();
});
