import { buildAgenda } from './agenda';
import { createDateFormat } from './dateFormat';

const DATE_FORMAT = createDateFormat('Europe/Berlin', new Date('2027-01-08T10:00:00Z'));
const DAYS = [
    {
        date: '2027-01-05',
        entries: [
            { id: 'conference', isAllDay: true },
            { id: 'council', startsAt: '2027-01-05T10:59:00.000Z' },
            { id: 'lunch', startsAt: '2027-01-05T11:00:00.000Z' },
            { id: 'report', startsAt: '2027-01-05T16:00:00.000Z' },
        ],
    },
    { date: '2027-01-19', entries: [] },
    { date: '2027-01-20', entries: [{ id: 'exam' }] },
    { date: '2027-02-01', entries: [{ id: 'enrolment' }] },
];

function listRowLabels(selection) {
    return buildAgenda({ days: DAYS, ...selection }, DATE_FORMAT).map(({ title, id }) => title ?? id);
}

test("the day view groups by the parts of the organization's day", () => {
    expect(listRowLabels({ view: 'day', date: '2027-01-05' })).toEqual([
        'All day',
        'conference',
        'Morning',
        'council',
        'Afternoon',
        'lunch',
        'report',
    ]);
});

test('the week view has no heading for a free day', () => {
    expect(listRowLabels({ view: 'week', date: '2027-01-19' })).toEqual(['Wednesday 20 January', 'exam']);
});

test('a wide month view continues to the end of the month', () => {
    expect(listRowLabels({ view: 'month', date: '2027-01-19', isWide: true })).toEqual([
        'Later in January',
        'Wednesday 20 January',
        'exam',
    ]);
});
