import {
    currentUserResponseSchema,
    inviteUserSchema,
    openTaskCountsSchema,
    updateSettingsSchema,
    updateUserSchema,
    userCountsSchema,
    userListQuerySchema,
    userOptionSchema,
    userResponseSchema,
} from '@countersign/domain/people/userSchemas.js';
import { createPageSchema } from '@countersign/domain/schemas.js';
import { getIdempotencyKey } from '../http/idempotency.js';
import { updateSettings, updateUser } from './commands.js';
import { inviteUser, resendInvitation } from './invitations.js';
import { countOpenTasks, countUsersByStatus, getCurrentUser, getVisibleUser, listUsers } from './queries.js';

export const userRoutes = [
    {
        method: 'get',
        path: '/me',
        summary: 'Read your profile: 404 until it has a role and department, 403 once deactivated',
        access: 'account',
        response: currentUserResponseSchema,
        handle: (context, { actor }) => getCurrentUser(context, actor),
    },
    {
        method: 'patch',
        path: '/me',
        summary: 'Change your notification settings',
        body: updateSettingsSchema,
        response: currentUserResponseSchema,
        handle: (context, { actor, body }) => updateSettings(context, { actor, input: body }),
    },
    {
        method: 'get',
        path: '/users',
        summary: 'List users by name, or with `purpose` those whom you may pick for a task',
        access: 'manager',
        query: userListQuerySchema,
        response: createPageSchema(userResponseSchema.or(userOptionSchema)),
        handle: (context, { actor, query }) => listUsers(context, actor, query),
    },
    {
        method: 'post',
        path: '/users',
        summary: 'Invite a user',
        access: 'admin',
        isIdempotent: true,
        body: inviteUserSchema,
        status: 201,
        response: userResponseSchema,
        handle: (context, { actor, body, request }) =>
            inviteUser(context, { actor, input: body, idempotencyKey: getIdempotencyKey(request) }),
    },
    {
        method: 'get',
        path: '/users/counts',
        summary: 'Count users by status',
        access: 'admin',
        response: userCountsSchema,
        handle: (context) => countUsersByStatus(context),
    },
    {
        method: 'get',
        path: '/users/:id',
        summary: 'Read a user',
        response: userResponseSchema,
        handle: (context, { actor, params }) => getVisibleUser(context, actor, params.id),
    },
    {
        method: 'patch',
        path: '/users/:id',
        summary: 'Edit, deactivate or reactivate a user',
        access: 'admin',
        body: updateUserSchema,
        response: userResponseSchema,
        handle: (context, { actor, params, body }) => updateUser(context, { actor, userId: params.id, input: body }),
    },
    {
        method: 'post',
        path: '/users/:id/invitation',
        summary: "Replace a user's invitation with a new one",
        access: 'admin',
        response: userResponseSchema,
        handle: (context, { params }) => resendInvitation(context, params.id),
    },
    {
        method: 'get',
        path: '/users/:id/open-task-counts',
        summary: 'Count the open tasks that deactivating a user would flag',
        access: 'admin',
        response: openTaskCountsSchema,
        handle: (context, { params }) => countOpenTasks(context, params.id),
    },
];
