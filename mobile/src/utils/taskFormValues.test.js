import { colleagueUser, buildAssignedTask, changePerson } from '../../test/taskStates';
import { adminUser, managerUser, staffUser } from '../../test/users';
import { getDuplicateValues, matchStepIds } from './taskFormValues';

const NOW = new Date('2027-01-08T10:00:00Z');

describe('getDuplicateValues', () => {
    const task = buildAssignedTask({ assigneeIds: [staffUser.id, colleagueUser.id] });

    test('clears a past deadline', () => {
        const pastTask = { ...task, deadline: '2027-01-01T10:00:00.000Z' };
        expect(getDuplicateValues(pastTask, managerUser, NOW).deadline).toBe('');
    });

    test.each([
        ['is deactivated', { active: false }],
        ['is in another department', { departmentId: 'other-department' }],
    ])('omits an assignee who %s', (_description, changes) => {
        const { assigneeIds } = getDuplicateValues(changePerson(task, staffUser, changes), managerUser, NOW);
        expect(assigneeIds).toEqual([colleagueUser.id]);
    });

    test('omits a demoted approver', () => {
        const { approverIds } = getDuplicateValues(changePerson(task, adminUser, { role: 'staff' }), managerUser, NOW);
        expect(approverIds).toEqual([managerUser.id]);
    });
});

describe('matchStepIds', () => {
    const storedSteps = [{ id: 'step-1', text: 'Proofread' }];

    test('keeps the id of a reworded step', () => {
        const steps = [{ id: 'step-1', text: 'Proofread twice' }];
        expect(matchStepIds(steps, storedSteps)).toEqual(steps);
    });

    test('drops the id of a step that is no longer stored', () => {
        expect(matchStepIds([{ id: 'step-2', text: 'Print' }], storedSteps)).toEqual([{ text: 'Print' }]);
    });

    test('gives a stored id to only the first of two equal texts', () => {
        expect(matchStepIds([{ text: 'Proofread' }, { text: 'Proofread' }], storedSteps)).toEqual([
            { id: 'step-1', text: 'Proofread' },
            { text: 'Proofread' },
        ]);
    });
});
