import { fireEvent, screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { createPage } from '../../../test/people';
import { createTaskRow } from '../../../test/taskRows';
import { managerUser, staffUser } from '../../../test/users';
import { ApprovalsScreen } from './ApprovalsScreen';

const waitingSince = subMinutes(new Date(), 190).toISOString();
const stage = { id: 'stage-2', waitingSince, coveringForName: null };

function createResult(fileName, round = 1) {
    return {
        id: fileName,
        taskId: 'task-1',
        uploaderId: staffUser.id,
        fileName,
        mimeType: 'application/pdf',
        sizeBytes: 2048,
        storageKey: fileName,
        kind: 'result',
        round,
        createdAt: waitingSince,
    };
}

function renderInbox(overrides) {
    const results = [createResult('timetable.pdf')];
    const task = createTaskRow({ status: 'submitted', currentStage: 2, stage, results, ...overrides });
    return renderScreen(ApprovalsScreen, { user: managerUser, api: { 'GET /tasks': createPage([task]) } });
}

test('a waiting task shows its stage and waiting time', async () => {
    await renderInbox();

    expect(await screen.findByText('Stage 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Waiting 3 hours')).toBeOnTheScreen();
});

test('a covered stage names the absent approver', async () => {
    await renderInbox({ stage: { ...stage, coveringForName: 'Daniel Okafor' } });

    expect(await screen.findByText('Covering for Daniel Okafor')).toBeOnTheScreen();
});

test('only the results of the current round are marked as new', async () => {
    await renderInbox({ round: 2, results: [createResult('revised.pdf', 2), createResult('draft.pdf', 1)] });

    expect(await screen.findByRole('button', { name: /revised\.pdf/ })).toHaveTextContent(/New/);
    expect(screen.getByRole('button', { name: /draft\.pdf/ })).not.toHaveTextContent(/New/);
});

test('results beyond the third are reached through the task', async () => {
    await renderInbox({ results: ['1.pdf', '2.pdf', '3.pdf', '4.pdf', '5.pdf'].map((name) => createResult(name)) });

    fireEvent.press(await screen.findByRole('button', { name: 'Show 2 more files' }));

    expect(getCurrentRoute()).toEqual({ name: 'TaskDetail', params: { taskId: 'task-1' } });
});

test("Decided shows the user's decision and comment", async () => {
    const ownDecision = {
        id: 'decision-1',
        taskId: 'task-1',
        approverId: managerUser.id,
        coveringForId: null,
        decision: 'rejected',
        comment: 'Need signature',
        waitingSince,
        receivedAt: waitingSince,
        decidedAt: waitingSince,
        round: 1,
        stageOrder: 2,
    };
    await renderInbox({ ownDecision });

    fireEvent.press(screen.getByRole('tab', { name: 'Decided' }));

    expect(await screen.findByText('You rejected stage 2')).toBeOnTheScreen();
    expect(screen.getByText('“Need signature”')).toBeOnTheScreen();
});
