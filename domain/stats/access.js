import { isAdmin } from '../roles.js';
import { isSupervisorOf } from '../tasks/access.js';

export const STATS_REFUSALS = {
    personNotFound: {
        kind: 'notFound',
        code: 'person_not_found',
        message: "This person doesn't exist, or their figures aren't yours to see.",
    },
    departmentNotFound: { kind: 'notFound', code: 'department_not_found', message: "This department doesn't exist." },
    otherDepartment: {
        kind: 'forbidden',
        code: 'other_department',
        message: 'You can see the workload of your own department only.',
    },
    approverFigures: {
        kind: 'forbidden',
        code: 'approver_figures_private',
        message: "Only administrators can see another person's decisions.",
    },
};

/** `person` is null if the id is unknown, which is indistinguishable from a hidden person. */
export function checkPersonAccess(actor, person) {
    const isVisible = person !== null && (person.id === actor.id || isSupervisorOf(actor, person));
    return isVisible ? null : STATS_REFUSALS.personNotFound;
}

/** An approver also decides tasks of other departments, which the managers of their own department may not see. */
export function checkApproverAccess(actor, person) {
    return person.id === actor.id || isAdmin(actor) ? null : STATS_REFUSALS.approverFigures;
}

export function checkTeamAccess(actor, departmentId) {
    return isSupervisorOf(actor, { departmentId }) ? null : STATS_REFUSALS.otherDepartment;
}
