// A message is `{ name, id, topics }`. Each stream subscribed to one of the topics gets the event `name` with `{ id }`.
import { canManage, isAdmin } from '@countersign/domain/roles.js';

export const CHANNEL = 'countersign_live';
export const PUBLISH_SQL = `SELECT count(pg_notify('${CHANNEL}', payload)) FROM unnest($payloads::text[]) payload`;

/** Ends the streams instead of being sent to them. Clients reconnect, and are authorized afresh. */
export const DISCONNECT = 'disconnect';
/** Tells clients to refetch everything. */
export const RESYNC = 'resync';

export const EVERYONE_TOPIC = 'everyone';
export const ADMINS_TOPIC = 'admins';

// Keeps a payload under NOTIFY's limit of 7,999 bytes.
const MAX_TOPICS_PER_PAYLOAD = 150;

export function getUserTopic(userId) {
    return `user:${userId}`;
}

export function getManagersTopic(departmentId) {
    return `managers:${departmentId}`;
}

export function listSubscribedTopics(user) {
    const topics = [EVERYONE_TOPIC, getUserTopic(user.id)];
    if (isAdmin(user)) {
        return [...topics, ADMINS_TOPIC];
    }
    return canManage(user) ? [...topics, getManagersTopic(user.departmentId)] : topics;
}

export function encodeMessages(messages) {
    const payloads = [];
    for (const { name, id, topics } of messages) {
        for (let index = 0; index < topics.length; index += MAX_TOPICS_PER_PAYLOAD) {
            payloads.push(JSON.stringify({ name, id, topics: topics.slice(index, index + MAX_TOPICS_PER_PAYLOAD) }));
        }
    }
    return payloads;
}

/** Inside a transaction, the messages go out if and when it commits. */
export async function publishMessages({ database }, messages) {
    await database.queryRows(PUBLISH_SQL, { payloads: encodeMessages(messages) });
}
