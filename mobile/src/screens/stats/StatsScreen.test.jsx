import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { Path } from 'react-native-svg';
import { pressButton } from '../../../test/interactions';
import { createErrorResponse } from '../../../test/mockApi';
import { getCurrentRoute, renderScreen, setOnline, setWindowSize } from '../../../test/renderScreen';
import { createPersonStatsHandler } from '../../../test/stats';
import { managerUser, staffUser } from '../../../test/users';
import { colors } from '../../constants/theme';
import { StatsScreen } from './StatsScreen';

const COUNTS_BY_DATE = {
    '2026-12-07': { assigned: 2, approved: 2, onTime: 2 },
    '2026-12-14': { assigned: 2, approved: 2, onTime: 0 },
    '2026-12-28': { assigned: 4, approved: 4, onTime: 3 },
    '2027-01-01': { assigned: 10, approved: 9, onTime: 9 },
    '2027-01-04': { assigned: 8, approved: 6, onTime: 5, late: 1, lateSubmittedInTime: 1, notYetDue: 2 },
};

async function renderPersonalStats({ user = staffUser, handler = createPersonStatsHandler(COUNTS_BY_DATE) } = {}) {
    await renderScreen(StatsScreen, {
        user,
        api: { [`GET /stats/people/${user.id}`]: handler },
    });
    await screen.findByRole('button', { name: /^(Completion:|Retry)/ });
}

/** Jest has no layout engine, so this gives the chart of the card `title` a size. Returns the card's queries. */
function layOutChart(title) {
    const card = within(screen.getByLabelText(title));
    fireEvent(card.getByLabelText('Choose a week'), 'layout', { nativeEvent: { layout: { width: 330, height: 150 } } });
    return card;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('personal stats', () => {
    test('the rings give their counts and the change from the week before', async () => {
        await renderPersonalStats();

        expect(screen.getByLabelText('Completion: 75%, 6 of 8 tasks, Down 25 points')).toBeOnTheScreen();
        expect(screen.getByLabelText('On time: 83%, 5 of 6 approved, Up 8 points')).toBeOnTheScreen();
    });

    test('a note says what the person is not responsible for', async () => {
        await renderPersonalStats();

        expect(screen.getByText('2 tasks are not due yet. 1 late task was submitted in time.')).toBeOnTheScreen();
    });

    test('without tasks both rings show a dash above an empty state', async () => {
        await renderPersonalStats({ handler: createPersonStatsHandler() });

        expect(within(screen.getByLabelText('Summary')).getAllByText('—')).toHaveLength(2);
        expect(screen.getByText('Nothing to count here')).toBeOnTheScreen();
    });

    test("the Month tab shows the month's figures", async () => {
        await renderPersonalStats();

        fireEvent.press(screen.getByRole('tab', { name: 'Month' }));

        expect(await screen.findByLabelText('Completion: 90%, 9 of 10 tasks')).toBeOnTheScreen();
    });

    test('tapping a chart column selects its week', async () => {
        await renderPersonalStats();

        fireEvent.press(layOutChart('Tasks').getByRole('radio', { name: /4 assigned, 4 approved$/ }));

        expect(screen.getByLabelText('Completion: 100%, 4 of 4 tasks')).toBeOnTheScreen();
    });

    test('the line has a gap at an empty week, but not at 0%', async () => {
        await renderPersonalStats();

        const paths = layOutChart('On time, %').UNSAFE_getAllByType(Path);

        const line = paths.find(({ props }) => props.stroke === colors.successLight);
        expect(line.props.d.match(/[A-Z]/g)).toEqual(['M', 'L', 'M', 'L']);
    });

    // The native path parsers throw on NaN, which a browser only logs.
    test.each(['Tasks', 'On time, %'])('the chart "%s" has only numeric paths for empty weeks', async (title) => {
        await renderPersonalStats();

        const paths = layOutChart(title).UNSAFE_getAllByType(Path);

        expect(paths.map(({ props }) => String(props.d)).join(' ')).not.toMatch(/NaN|Infinity|null|undefined/);
    });

    test('stepping back past the chart loads the earlier weeks', async () => {
        await renderPersonalStats({
            handler: createPersonStatsHandler({ '2026-11-23': { assigned: 5, approved: 1 } }),
        });

        for (let stepCount = 0; stepCount < 6; stepCount++) {
            await pressButton('Previous week');
        }

        expect(await screen.findByLabelText('Completion: 20%, 1 of 5 tasks')).toBeOnTheScreen();
    });

    test('the title of an earlier week returns to the current week, which has no next week', async () => {
        await renderPersonalStats();
        await pressButton('Previous week');
        await pressButton('Previous week');

        await pressButton(/Back to this week/);

        expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
    });

    test('rotating keeps the selected week', async () => {
        await renderPersonalStats();
        await pressButton('Previous week');

        setWindowSize(1180);

        expect(screen.getByLabelText('Completion: 100%, 4 of 4 tasks')).toBeOnTheScreen();
    });

    test('a figure opens its tasks in the selected week', async () => {
        await renderPersonalStats();

        await pressButton('Not yet due: 2');

        expect(getCurrentRoute()).toMatchObject({
            name: 'StatsTasks',
            params: {
                scope: 'person',
                userId: staffUser.id,
                figure: 'notYetDue',
                from: '2027-01-04',
                to: '2027-01-10',
            },
        });
    });

    test('a sheet says how the figures are counted', async () => {
        await renderPersonalStats();

        await pressButton('How it is counted: Summary');

        expect(await screen.findByText("The share of the period's tasks that are approved.")).toBeOnTheScreen();
    });

    test('an approver sees their time to decide', async () => {
        const decisions = { decided: 3, medianDecisionMs: 45.6 * millisecondsInHour };
        const handler = createPersonStatsHandler({ '2027-01-04': { decisions } }, { isApprover: true });

        await renderPersonalStats({ user: managerUser, handler });

        expect(screen.getByLabelText('Typical time to decide: 1.9 days')).toBeOnTheScreen();
    });

    test('a task becomes overdue on screen as its deadline passes', async () => {
        const nextDeadline = '2027-01-08T09:10:00.000Z';
        function handleRequest(request) {
            const current = new Date() < new Date(nextDeadline) ? { nextDeadline } : { overdue: 1 };
            return createPersonStatsHandler({}, { current })(request);
        }
        await renderPersonalStats({ handler: handleRequest });

        await act(() => jest.advanceTimersByTimeAsync(10 * millisecondsInMinute));

        expect(await screen.findByLabelText('Overdue: 1')).toBeOnTheScreen();
    });

    test("last week's cached figures stay readable when a new week begins offline", async () => {
        await renderPersonalStats();
        setOnline(false);
        jest.setSystemTime(new Date('2027-01-11T09:00:00Z'));
        await act(() => jest.advanceTimersByTimeAsync(millisecondsInMinute));
        await screen.findByText('11 – 17 January');

        await pressButton('Previous week');

        expect(screen.getByLabelText(/^Completion: 75%/)).toBeOnTheScreen();
    });

    test('a failed load can be retried', async () => {
        const handler = jest.fn(createPersonStatsHandler(COUNTS_BY_DATE));
        handler.mockReturnValueOnce(createErrorResponse(429, 'Please try again in a moment.'));
        await renderPersonalStats({ handler });

        await pressButton('Retry');

        expect(await screen.findByLabelText(/^Completion: 75%/)).toBeOnTheScreen();
    });
});

describe('views', () => {
    test.each([
        ['staff', staffUser, 0],
        ['a manager', managerUser, 2],
    ])('%s who follows a link to the organization view gets the personal view', async (_role, user, tabCount) => {
        const api = { [`GET /stats/people/${user.id}`]: createPersonStatsHandler() };

        await renderScreen(StatsScreen, { user, api, params: { view: 'organization' } });

        expect(await screen.findByText('Nothing to count here')).toBeOnTheScreen();
        expect(screen.queryAllByRole('tab', { name: /Personal|Team|Organization/ })).toHaveLength(tabCount);
    });
});
