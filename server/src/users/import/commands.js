import { planImport } from '@countersign/domain/people/importPlan.js';
import { createId } from '../../db/ids.js';
import { runWithDirectoryLock } from '../directory.js';
import { insertInvitees } from '../invitations.js';

export async function previewImport({ models }, { records, createDepartments }) {
    const users = await models.User.findAll({ attributes: ['email'], raw: true });
    const departments = await models.Department.findAll({ attributes: ['name'], raw: true });
    return planImport(records, {
        existingEmails: new Set(users.map(({ email }) => email)),
        departmentNames: departments.map(({ name }) => name),
        createDepartments,
    });
}

async function inviteRows(context, rows) {
    const departments = await context.models.Department.findAll({ attributes: ['id', 'name'], raw: true });
    const departmentIdByName = new Map(departments.map(({ id, name }) => [name, id]));
    const invitees = rows.map(({ fullName, email, role, departmentName }) => ({
        id: createId(),
        fullName,
        email,
        role,
        departmentId: departmentIdByName.get(departmentName),
    }));
    // The sweep mails these, which keeps the job queue free for password resets.
    await insertInvitees(context, invitees);
}

/** Invites every new row in one transaction. Existing users are never changed, so a repeat is harmless. */
export function importUsers(context, { records, createDepartments }) {
    return runWithDirectoryLock(context, async () => {
        const { rows, counts, unknownDepartmentNames } = await previewImport(context, { records, createDepartments });
        if (createDepartments) {
            await context.models.Department.bulkCreate(unknownDepartmentNames.map((name) => ({ name })));
        }
        if (counts.new > 0) {
            await inviteRows(
                context,
                rows.filter(({ outcome }) => outcome === 'new'),
            );
        }
        return { counts };
    });
}
