import { assertAllowed } from '@countersign/domain/errors.js';
import { checkAccessLevel } from '@countersign/domain/roles.js';
import { canSeeTask, isTaskSupervisor } from '@countersign/domain/tasks/access.js';
import { getCurrentStage } from '@countersign/domain/tasks/state.js';
import { foldCase } from '@countersign/domain/text.js';
import { countFigures, filterByAssignee } from '../figures.js';
import { buildPage, matchesFilters } from '../store.js';
import { loadTasks } from '../taskCommands.js';
import { presentTaskRow, sortByTime, sortForList } from '../taskRows.js';

function selectTeamTasks(tasks, actor) {
    assertAllowed(checkAccessLevel(actor, 'manager'));
    return tasks.filter((task) => isTaskSupervisor(task, actor));
}

function selectFlaggedTasks(tasks, actor) {
    const isResponsible = (task) => task.createdBy === actor.id || isTaskSupervisor(task, actor);
    return tasks.filter((task) => task.flags.length > 0 && isResponsible(task));
}

function addApprovalFields(task) {
    const { id, waitingSince, coveringForId } = getCurrentStage(task);
    return {
        ...task,
        stage: { id, waitingSince, coveringForName: task.people[coveringForId]?.fullName ?? null },
        results: task.attachments.filter(({ kind }) => kind === 'result').reverse(),
    };
}

function selectWaitingTasks(tasks, actor) {
    const waitingTasks = tasks.filter((task) => getCurrentStage(task)?.approverId === actor.id);
    return sortByTime(waitingTasks.map(addApprovalFields), ({ stage }) => stage.waitingSince);
}

function selectDecidedTasks(tasks, actor) {
    const decidedTasks = tasks
        .map((task) => ({ ...task, ownDecision: task.decisions.findLast(({ approverId }) => approverId === actor.id) }))
        .filter(({ ownDecision }) => ownDecision);
    return sortByTime(decidedTasks, ({ ownDecision }) => ownDecision.decidedAt).reverse();
}

const SELECTOR_BY_SCOPE = {
    visible: (tasks) => tasks,
    assigned: filterByAssignee,
    created: (tasks, actor) => tasks.filter(({ createdBy }) => createdBy === actor.id),
    team: selectTeamTasks,
    attention: selectFlaggedTasks,
    approvals: selectWaitingTasks,
    decided: selectDecidedTasks,
};

function listScopeTasks(context, actor, scope) {
    const visibleTasks = loadTasks(context).filter((task) => canSeeTask(task, actor));
    return SELECTOR_BY_SCOPE[scope](sortForList(visibleTasks), actor);
}

function matchesQuery(row, { status, priority, overdue, flagged, q = '' }) {
    return (
        matchesFilters(row, { priority, overdue, flagged }) &&
        (!status || status.includes(row.status)) &&
        foldCase(row.title).includes(foldCase(q))
    );
}

export const taskListHandlers = {
    'GET /tasks': (context, { actor, query }) => {
        const rows = listScopeTasks(context, actor, query.scope)
            .map((task) => presentTaskRow(context, task))
            .filter((row) => matchesQuery(row, query));
        return buildPage(rows, query);
    },

    'GET /tasks/counts': (context, { actor, query }) => {
        const tasks = listScopeTasks(context, actor, query.scope);
        const { workload, ...counts } = countFigures(context, tasks, ['workload', 'submitted', 'overdue', 'approved']);
        return { ...counts, open: workload, total: tasks.length };
    },
};
