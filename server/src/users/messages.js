import { ADMINS_TOPIC, DISCONNECT, getManagersTopic, getUserTopic, RESYNC } from '../live/messages.js';

const ACCESS_FIELDS = ['role', 'departmentId', 'active'];

export function isAccessChanged(user, updatedUser) {
    return ACCESS_FIELDS.some((field) => user[field] !== updatedUser[field]);
}

export function listManagersTopics(users) {
    const departmentIds = new Set(users.map(({ departmentId }) => departmentId).filter(Boolean));
    return [...departmentIds].map(getManagersTopic);
}

/** The live messages that announce a change from `user` to `updatedUser`. */
export function buildUserChangeMessages(user, updatedUser) {
    const userTopic = getUserTopic(user.id);
    const managersTopics = listManagersTopics([user, updatedUser]);
    const messages = [{ name: 'user', id: user.id, topics: [userTopic, ADMINS_TOPIC, ...managersTopics] }];
    if (user.departmentId !== updatedUser.departmentId) {
        // The user's tasks leave one department's lists and enter the other's.
        messages.push({ name: RESYNC, topics: managersTopics });
    }
    if (isAccessChanged(user, updatedUser)) {
        messages.push({ name: DISCONNECT, topics: [userTopic] });
    }
    return messages;
}
