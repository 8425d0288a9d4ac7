import { formatEntryCounts, listDotTones } from './calendarFormat';

const EVENT_ENTRY = { event: { id: 'event-1' } };

function buildTaskEntries(...statuses) {
    return statuses.map((status) => ({ task: { status } }));
}

describe('listDotTones', () => {
    test('gives each of three entries a dot', () => {
        expect(listDotTones([...buildTaskEntries('submitted', 'submitted'), EVENT_ENTRY])).toEqual([
            'event',
            'warning',
            'warning',
        ]);
    });

    test('does not let several events hide a deadline', () => {
        const entries = [EVENT_ENTRY, EVENT_ENTRY, EVENT_ENTRY, ...buildTaskEntries('in_progress')];

        expect(listDotTones(entries)).toEqual(['event', 'event', 'info']);
    });

    test('drops the dots of closed tasks first', () => {
        const entries = buildTaskEntries('cancelled', 'approved', 'submitted', 'assigned', 'rejected');

        expect(listDotTones(entries)).toEqual(['danger', 'neutral', 'warning']);
    });
});

test('formatEntryCounts counts an event of several days once', () => {
    const entries = [EVENT_ENTRY, EVENT_ENTRY, ...buildTaskEntries('assigned', 'approved')];

    expect(formatEntryCounts(entries)).toBe('2 deadlines, 1 event');
});
