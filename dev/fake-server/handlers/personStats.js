import { assertAllowed } from '@countersign/domain/errors.js';
import { getZonedDate } from '@countersign/domain/periods.js';
import { canManage } from '@countersign/domain/roles.js';
import { checkApproverAccess, checkPersonAccess } from '@countersign/domain/stats/access.js';
import { APPROVER_FIGURES, CURRENT_FIGURES, PERSON_FIGURES } from '@countersign/domain/stats/constants.js';
import { buildTrend, getTrendRanges } from '@countersign/domain/stats/trend.js';
import { canSeeTask } from '@countersign/domain/tasks/access.js';
import * as figures from '../figures.js';
import { loadTasks } from '../taskCommands.js';
import { buildTaskPage } from '../taskRows.js';

function getVisiblePerson({ store }, actor, userId) {
    const person = store.users.get(userId) ?? null;
    assertAllowed(checkPersonAccess(actor, person));
    return person;
}

function listPersonWaits(context, { actor, person }, { figure, ...range }) {
    const visibleTasks = loadTasks(context).filter((task) => canSeeTask(task, actor));
    return figures.listWaits(context, visibleTasks, person, range).filter(figures.WAIT_PREDICATES[figure]);
}

function summarizeDecisions(waits) {
    return {
        decided: new Set(waits.map(({ taskId }) => taskId)).size,
        medianDecisionMs: figures.calculateMedian(waits.map(({ durationMs }) => durationMs)),
    };
}

function getPersonStats(context, { actor, person }, { period, date }) {
    const tasks = figures.filterByAssignee(loadTasks(context), person);
    const canSeeDecisions = checkApproverAccess(actor, person) === null;
    const listWaits = (figure, range) => listPersonWaits(context, { actor, person }, { figure, ...range });

    function countRange(range) {
        const periodTasks = figures.filterByPeriod(context, tasks, range);
        return {
            ...range,
            ...figures.countFigures(context, periodTasks, PERSON_FIGURES),
            ...figures.calculateMedianDurations(periodTasks),
            decisions: canSeeDecisions ? summarizeDecisions(listWaits('decided', range)) : null,
        };
    }

    const today = getZonedDate(context.getNow(), context.config.timeZone);
    const trend = buildTrend(getTrendRanges(period, date ?? today).map(countRange));
    const current = {
        ...figures.countFigures(context, tasks, CURRENT_FIGURES),
        nextDeadline: figures.findNextDeadline(context, tasks),
        awaitingDecision: canSeeDecisions ? listWaits('awaitingDecision').length : null,
    };
    const { id: userId, fullName } = person;
    return { userId, fullName, isApprover: canManage(person), period, ...trend.at(-1), trend, current };
}

function listPersonTasks(context, { actor, person }, query) {
    const tasks = loadTasks(context);
    if (!APPROVER_FIGURES.includes(query.figure)) {
        const periodTasks = figures.filterByPeriod(context, figures.filterByAssignee(tasks, person), query);
        return figures.filterByFigure(context, periodTasks, query.figure);
    }
    assertAllowed(checkApproverAccess(actor, person));
    const taskIds = listPersonWaits(context, { actor, person }, query).map(({ taskId }) => taskId);
    return tasks.filter(({ id }) => taskIds.includes(id));
}

export const personStatsHandlers = {
    'GET /stats/me': (context, { actor, query }) => getPersonStats(context, { actor, person: actor }, query),

    'GET /stats/people/:id': (context, { actor, params, query }) =>
        getPersonStats(context, { actor, person: getVisiblePerson(context, actor, params.id) }, query),

    'GET /stats/people/:id/tasks': (context, { actor, params, query }) => {
        const person = getVisiblePerson(context, actor, params.id);
        return buildTaskPage(context, listPersonTasks(context, { actor, person }, query), query);
    },
};
