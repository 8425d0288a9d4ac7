// The status that each kind of person gets for the request that routeRequests.js prepares.
export const PERSON_KINDS = [
    'signedOut',
    'noProfile',
    'deactivated',
    'outsider',
    'assignee',
    'approver',
    'creator',
    'manager',
    'admin',
];

// The outsider (staff) and the approver (a manager) are in another department than the assignee, creator and manager.
// prettier-ignore
export const ACCESS_TABLE = {
    'GET /health':                         [200, 200, 200, 200, 200, 200, 200, 200, 200],
    'GET /openapi.json':                   [200, 200, 200, 200, 200, 200, 200, 200, 200],
    'POST /auth/login':                    [200, 200, 200, 200, 200, 200, 200, 200, 200],
    'POST /auth/refresh':                  [200, 200, 200, 200, 200, 200, 200, 200, 200],
    'POST /auth/logout':                   [204, 204, 204, 204, 204, 204, 204, 204, 204],
    'POST /auth/forgot':                   [204, 204, 204, 204, 204, 204, 204, 204, 204],
    'POST /auth/password':                 [200, 200, 200, 200, 200, 200, 200, 200, 200],
    'GET /calendar/feeds/:id/:secret.ics': [200, 200, 200, 200, 200, 200, 200, 200, 200],

    'GET /me':                             [401, 404, 403, 200, 200, 200, 200, 200, 200],
    'PATCH /me':                           [401, 403, 403, 200, 200, 200, 200, 200, 200],
    'POST /me/password':                   [401, 403, 403, 204, 204, 204, 204, 204, 204],
    'GET /me/calendar-link':               [401, 403, 403, 200, 200, 200, 200, 200, 200],
    'PUT /me/calendar-link':               [401, 403, 403, 200, 200, 200, 200, 200, 200],
    'DELETE /me/calendar-link':            [401, 403, 403, 204, 204, 204, 204, 204, 204],
    'GET /me/cover':                       [401, 403, 403, 403, 403, 200, 200, 200, 200],
    'PUT /me/cover':                       [401, 403, 403, 403, 403, 200, 200, 200, 200],
    'DELETE /me/cover':                    [401, 403, 403, 403, 403, 204, 204, 204, 204],

    'GET /events/stream':                  [401, 403, 403, 200, 200, 200, 200, 200, 200],
    'GET /tasks':                          [401, 403, 403, 200, 200, 200, 200, 200, 200],
    'GET /tasks/counts':                   [401, 403, 403, 200, 200, 200, 200, 200, 200],
    'POST /tasks':                         [401, 403, 403, 403, 403, 403, 201, 201, 201],
    'POST /tasks/batch':                   [401, 403, 403, 403, 403, 403, 201, 201, 201],
    'GET /tasks/:id':                      [401, 403, 403, 404, 200, 200, 200, 200, 200],
    'PATCH /tasks/:id':                    [401, 403, 403, 404, 403, 403, 200, 403, 403],
    'DELETE /tasks/:id':                   [401, 403, 403, 404, 403, 403, 204, 403, 403],
    'POST /tasks/:id/start':               [401, 403, 403, 404, 200, 403, 403, 403, 403],
    'POST /tasks/:id/submit':              [401, 403, 403, 404, 200, 403, 403, 403, 403],
    'POST /tasks/:id/cancel':              [401, 403, 403, 404, 403, 403, 200, 403, 403],
    'POST /tasks/:id/extension':           [401, 403, 403, 404, 200, 403, 403, 403, 403],
    'POST /tasks/:id/extension/decision':  [401, 403, 403, 404, 403, 403, 200, 403, 403],
    'POST /tasks/:id/comments':            [401, 403, 403, 404, 201, 201, 201, 201, 201],
    'PATCH /steps/:id':                    [401, 403, 403, 404, 200, 403, 403, 403, 403],
    'POST /stages/:id/decision':           [401, 403, 403, 404, 403, 200, 403, 403, 403],
    'POST /tasks/:id/attachments':         [401, 403, 403, 404, 201, 403, 403, 403, 403],
    'GET /attachments/:id/content':        [401, 403, 403, 404, 200, 200, 200, 200, 200],
    'GET /attachments/:id/thumbnail':      [401, 403, 403, 404, 200, 200, 200, 200, 200],
    'DELETE /attachments/:id':             [401, 403, 403, 404, 204, 403, 403, 403, 403],

    'GET /notifications':                  [401, 403, 403, 200, 200, 200, 200, 200, 200],
    'POST /notifications/read-all':        [401, 403, 403, 204, 204, 204, 204, 204, 204],
    'GET /notifications/:id':              [401, 403, 403, 404, 200, 404, 404, 404, 404],
    'PATCH /notifications/:id':            [401, 403, 403, 404, 200, 404, 404, 404, 404],

    'GET /calendar':                       [401, 403, 403, 200, 200, 200, 200, 200, 200],
    'GET /events':                         [401, 403, 403, 200, 200, 200, 200, 200, 200],
    'GET /events/:id':                     [401, 403, 403, 200, 200, 200, 200, 200, 200],
    'POST /events':                        [401, 403, 403, 403, 403, 403, 403, 403, 201],
    'PATCH /events/:id':                   [401, 403, 403, 403, 403, 403, 403, 403, 200],
    'DELETE /events/:id':                  [401, 403, 403, 403, 403, 403, 403, 403, 204],

    'GET /stats/me':                       [401, 403, 403, 200, 200, 200, 200, 200, 200],
    'GET /stats/people/:id':               [401, 403, 403, 404, 200, 404, 200, 200, 200],
    'GET /stats/people/:id/tasks':         [401, 403, 403, 404, 200, 404, 200, 200, 200],
    'GET /stats/team':                     [401, 403, 403, 403, 403, 403, 200, 200, 200],
    'GET /stats/team/tasks':               [401, 403, 403, 403, 403, 403, 200, 200, 200],
    'GET /stats/organization':             [401, 403, 403, 403, 403, 403, 403, 403, 200],
    'GET /stats/organization/tasks':       [401, 403, 403, 403, 403, 403, 403, 403, 200],
    'GET /stats/report':                   [401, 403, 403, 403, 403, 403, 403, 403, 200],

    'GET /users':                          [401, 403, 403, 403, 403, 200, 200, 200, 200],
    'GET /users/:id':                      [401, 403, 403, 404, 200, 404, 200, 200, 200],
    'GET /users/counts':                   [401, 403, 403, 403, 403, 403, 403, 403, 200],
    'GET /users/:id/open-task-counts':     [401, 403, 403, 403, 403, 403, 403, 403, 200],
    'POST /users':                         [401, 403, 403, 403, 403, 403, 403, 403, 201],
    'POST /users/import':                  [401, 403, 403, 403, 403, 403, 403, 403, 200],
    'POST /users/import/preview':          [401, 403, 403, 403, 403, 403, 403, 403, 200],
    'PATCH /users/:id':                    [401, 403, 403, 403, 403, 403, 403, 403, 200],
    'POST /users/:id/invitation':          [401, 403, 403, 403, 403, 403, 403, 403, 200],
    'GET /departments':                    [401, 403, 403, 403, 403, 200, 200, 200, 200],
    'POST /departments':                   [401, 403, 403, 403, 403, 403, 403, 403, 201],
    'PATCH /departments/:id':              [401, 403, 403, 403, 403, 403, 403, 403, 200],
    'DELETE /departments/:id':             [401, 403, 403, 403, 403, 403, 403, 403, 204],
};

/** A member of `organization` whose prepared request to the route succeeds. */
export function getAllowedUser(routeName, { staff, manager, approver, admin }) {
    const usersByKind = { assignee: staff, creator: manager, approver, admin };
    const kind = Object.keys(usersByKind).find((name) => ACCESS_TABLE[routeName][PERSON_KINDS.indexOf(name)] < 300);
    return usersByKind[kind];
}
