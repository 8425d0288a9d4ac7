import { coverSchema } from '@countersign/domain/tasks/cover.js';
import { coverResponseSchema } from '@countersign/domain/tasks/responseSchemas.js';
import { endCover, getCover, setCover } from './cover.js';

export const coverRoutes = [
    {
        method: 'get',
        path: '/me/cover',
        summary: 'Read your current or planned away cover',
        access: 'manager',
        response: coverResponseSchema,
        handle: async (context, { actor }) => ({ cover: await getCover(context, actor) }),
    },
    {
        method: 'put',
        path: '/me/cover',
        summary: 'Name a deputy for the days that you are away',
        access: 'manager',
        body: coverSchema,
        response: coverResponseSchema,
        handle: async (context, { actor, body }) => ({ cover: await setCover(context, actor, body) }),
    },
    {
        method: 'delete',
        path: '/me/cover',
        summary: 'End your away cover',
        access: 'manager',
        handle: (context, { actor }) => endCover(context, actor),
    },
];
