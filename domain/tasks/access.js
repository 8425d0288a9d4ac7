// A user's relations to a task. `task.people` maps every user id in the task to `{ role, departmentId, active, away }`.
import { canManage, isActiveManager, isAdmin } from '../roles.js';
import { getChainUserIds } from './state.js';

export function isAssignee(task, user) {
    return task.assigneeIds.includes(user.id);
}

export function wasEverAssignee(task, userId) {
    return task.assigneeIds.includes(userId) || task.formerAssigneeIds.includes(userId);
}

/** Admins supervise everyone, managers their own department. */
export function isSupervisorOf(user, person) {
    return isAdmin(user) || (canManage(user) && user.departmentId === person.departmentId);
}

export function isTaskSupervisor(task, user) {
    return task.assigneeIds.some((assigneeId) => isSupervisorOf(user, task.people[assigneeId]));
}

/** Who sees the task besides the admins: these users, and the managers of these departments. */
export function getAudience(task) {
    return {
        userIds: [task.createdBy, ...task.assigneeIds, ...getChainUserIds(task.stages)],
        departmentIds: task.assigneeIds.map((assigneeId) => task.people[assigneeId].departmentId).filter(Boolean),
    };
}

export function canSeeTask(task, user) {
    return getAudience(task).userIds.includes(user.id) || isTaskSupervisor(task, user);
}

export function isAvailableManager(person) {
    return isActiveManager(person) && !person.away;
}

/** True for the user `ownerId`, and for the task's supervisors while that user is deactivated, demoted or away. */
function canActAs(task, user, ownerId) {
    if (user.id === ownerId) {
        return canManage(user);
    }
    return !isAvailableManager(task.people[ownerId]) && isTaskSupervisor(task, user) && !isAssignee(task, user);
}

export function canActAsCreator(task, user) {
    return canActAs(task, user, task.createdBy);
}

/** The deactivated assignees whom `user` may replace without acting as creator. */
export function getReplaceableAssigneeIds(task, user) {
    return task.assigneeIds.filter((id) => !task.people[id].active && isSupervisorOf(user, task.people[id]));
}

/** Nobody postpones their own deadline, so the first approver decides where the creator is an assignee. */
export function getExtensionDeciderId(task) {
    return task.assigneeIds.includes(task.createdBy) ? task.stages[0].approverId : task.createdBy;
}

export function canDecideExtension(task, user) {
    return canActAs(task, user, getExtensionDeciderId(task));
}
