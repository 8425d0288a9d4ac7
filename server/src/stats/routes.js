import * as inputs from '@countersign/domain/stats/inputSchemas.js';
import { getReportFileName, REPORT_MIME_TYPE } from '@countersign/domain/stats/report.js';
import * as responses from '@countersign/domain/stats/responseSchemas.js';
import { taskPageSchema } from '@countersign/domain/tasks/responseSchemas.js';
import { getOrganizationStats, getReportRows, listOrganizationTasks } from './organizationQueries.js';
import { getPersonStats, getVisiblePerson, listPersonTasks } from './personQueries.js';
import { formatReportCsv } from './reportCsv.js';
import { getTeamStats, listTeamTasks } from './teamQueries.js';

export const statsRoutes = [
    {
        method: 'get',
        path: '/stats/me',
        summary: "Read the caller's figures for a week or month, with the trend that ends there",
        query: inputs.personStatsQuerySchema,
        response: responses.personStatsSchema,
        handle: (context, { actor, query }) => getPersonStats(context, { actor, person: actor, ...query }),
    },
    {
        method: 'get',
        path: '/stats/people/:id',
        summary: 'Read the figures of the caller or of a person whom the caller supervises',
        query: inputs.personStatsQuerySchema,
        response: responses.personStatsSchema,
        async handle(context, { actor, params, query }) {
            const person = await getVisiblePerson(context, actor, params.id);
            return getPersonStats(context, { actor, person, ...query });
        },
    },
    {
        method: 'get',
        path: '/stats/people/:id/tasks',
        summary: "List the tasks behind a person's figure",
        query: inputs.personTasksQuerySchema,
        response: taskPageSchema,
        async handle(context, { actor, params, query }) {
            const person = await getVisiblePerson(context, actor, params.id);
            return listPersonTasks(context, { actor, person, query });
        },
    },
    {
        method: 'get',
        path: '/stats/team',
        summary: "Read the workload of a department, by default the caller's",
        access: 'manager',
        query: inputs.teamStatsQuerySchema,
        response: responses.teamStatsSchema,
        handle: (context, { actor, query }) => getTeamStats(context, actor, query),
    },
    {
        method: 'get',
        path: '/stats/team/tasks',
        summary: "List the tasks behind a department's workload figure",
        access: 'manager',
        query: inputs.teamTasksQuerySchema,
        response: taskPageSchema,
        handle: (context, { actor, query }) => listTeamTasks(context, actor, query),
    },
    {
        method: 'get',
        path: '/stats/organization',
        summary: 'Read the totals, departments, ranking and approval waits of a date range',
        access: 'admin',
        query: inputs.statsRangeSchema,
        response: responses.organizationStatsSchema,
        handle: (context, { query }) => getOrganizationStats(context, query),
    },
    {
        method: 'get',
        path: '/stats/organization/tasks',
        summary: 'List the tasks behind a figure of the organization or of one department',
        access: 'admin',
        query: inputs.organizationTasksQuerySchema,
        response: taskPageSchema,
        handle: (context, { query }) => listOrganizationTasks(context, query),
    },
    {
        method: 'get',
        path: '/stats/report',
        summary: 'Download the report of a date range, with one row for each person',
        access: 'admin',
        query: inputs.statsRangeSchema,
        responseType: REPORT_MIME_TYPE,
        async handle(context, { query, response }) {
            const csv = await formatReportCsv(await getReportRows(context, query));
            response.attachment(getReportFileName(query)).send(csv);
        },
    },
];
