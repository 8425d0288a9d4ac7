import { createTaskRow } from '../../test/taskRows';
import { formatTimeToDeadline, getRowProgress } from './taskFormat';

test.each([
    ['2027-01-12T11:00:00Z', '4 days left'],
    ['2027-01-08T10:00:00Z', 'Due now'],
    ['2027-01-08T09:59:59Z', 'Overdue'],
    ['2027-01-06T09:00:00Z', '2 days overdue'],
])('formatTimeToDeadline formats %s as "%s"', (deadline, expectedLabel) => {
    expect(formatTimeToDeadline(deadline, new Date('2027-01-08T10:00:00Z'))).toBe(expectedLabel);
});

test.each([
    [{ status: 'in_progress' }, { fraction: 0.5, label: '1 of 2 steps' }],
    [
        { status: 'submitted', currentStage: 2 },
        { fraction: 1, label: 'Stage 2 of 2' },
    ],
    [{ status: 'approved' }, { fraction: 1, label: '2 approvals' }],
    [{ status: 'cancelled' }, null],
    [{ stepsDone: 0, stepsTotal: 0 }, null],
])('getRowProgress maps %j to %j', (overrides, expectedProgress) => {
    expect(getRowProgress(createTaskRow(overrides))).toEqual(expectedProgress);
});
