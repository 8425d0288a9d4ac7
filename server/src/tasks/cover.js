import { buildCover, NO_COVER, presentCover } from '@countersign/domain/tasks/cover.js';
import { getUserTopic, publishMessages } from '../live/messages.js';
import { IS_AWAY_SQL } from './loading.js';
import { changeUserWithTasks } from './reconciliation.js';

function publishUserChange(context, userId) {
    return publishMessages(context, [{ name: 'user', id: userId, topics: [getUserTopic(userId)] }]);
}

function saveCover(context, actor, coverFields) {
    return changeUserWithTasks(context, { userId: actor.id, actor }, async () => {
        await context.models.User.update(coverFields, { where: { id: actor.id } });
        await publishUserChange(context, actor.id);
    });
}

export async function getCover({ config, models, getNow }, actor) {
    const user = await models.User.findByPk(actor.id);
    const deputy = await models.User.findByPk(user.deputyId);
    return presentCover(user, { deputy, now: getNow(), timeZone: config.timeZone });
}

export async function setCover(context, actor, { deputyId, from, to }) {
    const deputy = await context.models.User.findByPk(deputyId);
    const coverOptions = { deputy, now: context.getNow(), timeZone: context.config.timeZone };
    const coverFields = buildCover({ actor, range: { from, to }, ...coverOptions });
    await saveCover(context, actor, coverFields);
    return presentCover(coverFields, coverOptions);
}

export function endCover(context, actor) {
    return saveCover(context, actor, NO_COVER);
}

/** Moves stages for everyone whose absence has begun or ended since their tasks were last reconciled. */
export async function applyDueCovers(context) {
    const users = await context.database.queryRows(`SELECT id FROM users WHERE away_applied <> ${IS_AWAY_SQL}`, {
        now: context.getNow(),
    });
    for (const { id } of users) {
        await changeUserWithTasks(context, { userId: id, actor: null }, () => publishUserChange(context, id));
    }
}
