import { DomainError } from '@countersign/domain/errors.js';
import { currentUserResponseSchema } from '@countersign/domain/people/userSchemas.js';
import { ACCESS_REFUSALS, hasProfile } from '@countersign/domain/roles.js';
import { buildCover, NO_COVER, presentCover } from '@countersign/domain/tasks/cover.js';
import { presentUser, updateUser } from '../people.js';

function presentCurrentUser(context, user) {
    const { organizationName: name, timeZone } = context.config;
    return currentUserResponseSchema.parse({ ...presentUser(context, user), organization: { name, timeZone } });
}

function getCoverOptions({ config, store, getNow }, deputyId) {
    return { deputy: store.users.get(deputyId), now: getNow(), timeZone: config.timeZone };
}

function updateActor(context, actor, fields) {
    return updateUser(context, { actor, userId: actor.id, fields });
}

export const profileHandlers = {
    'GET /me': (context, { actor }) => {
        if (!hasProfile(actor)) {
            throw new DomainError({ ...ACCESS_REFUSALS.noProfile, kind: 'notFound' });
        }
        return presentCurrentUser(context, actor);
    },

    'PATCH /me': (context, { actor, body }) => presentCurrentUser(context, updateActor(context, actor, body)),

    'GET /me/cover': (context, { actor }) => ({ cover: presentCover(actor, getCoverOptions(context, actor.deputyId)) }),

    'PUT /me/cover': (context, { actor, body }) => {
        const options = getCoverOptions(context, body.deputyId);
        const user = updateActor(context, actor, buildCover({ actor, range: body, ...options }));
        return { cover: presentCover(user, options) };
    },

    'DELETE /me/cover': (context, { actor }) => updateActor(context, actor, NO_COVER),
};
