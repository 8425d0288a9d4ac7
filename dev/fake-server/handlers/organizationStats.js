import { assertAllowed } from '@countersign/domain/errors.js';
import { hasActiveProfile } from '@countersign/domain/roles.js';
import { checkTeamAccess, STATS_REFUSALS } from '@countersign/domain/stats/access.js';
import {
    APPROVAL_WAIT_LIST_SIZE,
    NO_DEPARTMENT,
    OUTCOME_FIGURES,
    RANKING_FIGURES,
    TEAM_FIGURES,
} from '@countersign/domain/stats/constants.js';
import { comparePeople } from '@countersign/domain/stats/formulas.js';
import { buildOrganizationStats } from '@countersign/domain/stats/organization.js';
import { buildReportRows, getReportFileName } from '@countersign/domain/stats/report.js';
import { isOpen } from '@countersign/domain/tasks/state.js';
import { formatReportCsv } from '@countersign/server/src/stats/reportCsv.js';
import * as figures from '../figures.js';
import { presentUser } from '../people.js';
import { getRecord, listRecords } from '../store.js';
import { loadTasks } from '../taskCommands.js';
import { buildTaskPage } from '../taskRows.js';

function buildPersonRow(context, user, tasks, figureNames) {
    const counts = figures.countFigures(context, figures.filterByAssignee(tasks, user), figureNames);
    return { userId: user.id, fullName: user.fullName, active: user.active, ...counts };
}

/** Users who can be given tasks are listed even if they have none of `tasks`. */
function isListed(user, tasks) {
    return hasActiveProfile(user) || figures.filterByAssignee(tasks, user).length > 0;
}

/** The team of an admin who has no department and names none is the whole organization. */
function getTeam(context, actor, departmentId = actor.departmentId) {
    const { departments, users } = context.store;
    assertAllowed(checkTeamAccess(actor, departmentId));
    const department = departmentId && getRecord(departments, departmentId, STATS_REFUSALS.departmentNotFound);
    const members = listRecords(users, (user) => !department || user.departmentId === departmentId);
    const hasMember = ({ assigneeIds }) => members.some(({ id }) => assigneeIds.includes(id));
    return { department, members, tasks: loadTasks(context).filter(isOpen).filter(hasMember) };
}

function listPeriodTasks(context, range) {
    return figures.filterByFigure(context, figures.filterByPeriod(context, loadTasks(context), range), 'assigned');
}

/** A null `departmentId` selects the tasks that have no department, or whose department was deleted. */
function filterByDepartment({ store }, tasks, departmentId) {
    return tasks.filter((task) => (store.departments.get(task.departmentId)?.id ?? null) === departmentId);
}

function listDepartmentRows(context, tasks) {
    return [...listRecords(context.store.departments), { id: null, name: null }].map(({ id, name }) => ({
        departmentId: id,
        name,
        ...figures.countFigures(context, filterByDepartment(context, tasks, id), OUTCOME_FIGURES),
    }));
}

function listLongestWaits(context, range) {
    const tasks = loadTasks(context);
    return listRecords(context.store.users)
        .map((user) => ({ user, waits: figures.listWaits(context, tasks, user, range) }))
        .filter(({ waits }) => waits.length > 0)
        .map(({ user, waits }) => ({
            userId: user.id,
            fullName: user.fullName,
            decisionCount: waits.filter(figures.WAIT_PREDICATES.decided).length,
            awaitingDecision: waits.filter(figures.WAIT_PREDICATES.awaitingDecision).length,
            averageWaitMs: Math.round(figures.sumValues(waits.map(({ durationMs }) => durationMs)) / waits.length),
        }))
        .sort((first, second) => second.averageWaitMs - first.averageWaitMs)
        .slice(0, APPROVAL_WAIT_LIST_SIZE);
}

export const organizationStatsHandlers = {
    'GET /stats/team': (context, { actor, query }) => {
        const { department, members, tasks } = getTeam(context, actor, query.departmentId);
        const nextDeadline = figures.findNextDeadline(context, tasks);
        return {
            department: department && { id: department.id, name: department.name },
            totals: { ...figures.countFigures(context, tasks, TEAM_FIGURES), nextDeadline },
            items: members
                .filter((user) => isListed(user, tasks))
                .map((user) => buildPersonRow(context, user, tasks, TEAM_FIGURES))
                .sort(comparePeople),
        };
    },

    'GET /stats/team/tasks': (context, { actor, query }) => {
        const { tasks } = getTeam(context, actor, query.departmentId);
        return buildTaskPage(context, figures.filterByFigure(context, tasks, query.figure), query);
    },

    'GET /stats/organization': (context, { query }) => {
        const tasks = listPeriodTasks(context, query);
        return buildOrganizationStats(query, {
            departments: listDepartmentRows(context, tasks),
            people: listRecords(context.store.users).map((user) =>
                buildPersonRow(context, user, tasks, RANKING_FIGURES),
            ),
            approvalWaits: listLongestWaits(context, query),
        });
    },

    'GET /stats/organization/tasks': (context, { query }) => {
        const tasks = figures.filterByFigure(context, listPeriodTasks(context, query), query.figure);
        if (query.departmentId === undefined) {
            return buildTaskPage(context, tasks, query);
        }
        const departmentId = query.departmentId === NO_DEPARTMENT ? null : query.departmentId;
        return buildTaskPage(context, filterByDepartment(context, tasks, departmentId), query);
    },

    'GET /stats/report': async (context, { query, response }) => {
        const tasks = listPeriodTasks(context, query);
        const people = listRecords(context.store.users, (user) => isListed(user, tasks)).map((user) => ({
            ...presentUser(context, user),
            ...buildPersonRow(context, user, tasks, OUTCOME_FIGURES),
        }));
        response.attachment(getReportFileName(query)).send(await formatReportCsv(buildReportRows(people)));
    },
};
