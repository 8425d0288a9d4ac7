import { getReportFileName, REPORT_MIME_TYPE } from '@countersign/domain/stats/report.js';
import {
    organizationStatsSchema,
    personStatsSchema,
    teamStatsSchema,
} from '@countersign/domain/stats/responseSchemas.js';
import { taskPageSchema } from '@countersign/domain/tasks/responseSchemas.js';
import { apiClient } from './client';
import { shareRemoteFile } from './files';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

function getPersonPath(userId) {
    return `/stats/people/${encodeURIComponent(userId)}`;
}

export function fetchPersonStats({ userId, signal, ...params }) {
    return apiClient.get(getPersonPath(userId), { params, signal, schema: personStatsSchema });
}

export function fetchTeamStats({ signal, ...params }) {
    return apiClient.get('/stats/team', { params, signal, schema: teamStatsSchema });
}

export function fetchOrganizationStats({ signal, ...params }) {
    return apiClient.get('/stats/organization', { params, signal, schema: organizationStatsSchema });
}

/** `scope` is 'person' (with `userId`), 'team' or 'organization'. */
export function fetchFigureTasks({ scope, userId, signal, ...params }) {
    const pathsByScope = { person: getPersonPath(userId), team: '/stats/team', organization: '/stats/organization' };
    return apiClient.get(`${pathsByScope[scope]}/tasks`, { params, signal, schema: taskPageSchema });
}

export function shareReport(range) {
    return shareRemoteFile('/stats/report', {
        params: range,
        fileName: getReportFileName(range),
        mimeType: REPORT_MIME_TYPE,
    });
}

export function refetchActiveStats() {
    return queryClient.refetchQueries({ queryKey: queryKeys.stats(), type: 'active' });
}
