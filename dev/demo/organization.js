// The demo's people and events, and what happens to them.
import { getZonedDate } from '@countersign/domain/periods.js';
import { hashPassword } from '@countersign/server/src/auth/passwords.js';
import { setCover } from '@countersign/server/src/tasks/cover.js';
import { changeUserWithTasks } from '@countersign/server/src/tasks/reconciliation.js';
import { DEMO_EMAIL_DOMAIN, DEMO_PASSWORD } from './logins.js';
import { ABSENCE, DEACTIVATION, DEPARTMENTS } from './people.js';

function getEmail(username) {
    return `${username}@${DEMO_EMAIL_DOMAIN}`;
}

/** Returns the users by username. They are inserted with a password, because inviting them would mail each one. */
export async function createPeople({ models }, createdAt) {
    const passwordHash = await hashPassword(DEMO_PASSWORD);
    const users = {};
    for (const { name, members } of DEPARTMENTS) {
        const department = await models.Department.create({ name });
        for (const { username, fullName, role = 'staff' } of members) {
            const account = await models.Account.create({ passwordHash, createdAt });
            const profile = { fullName, email: getEmail(username), role, departmentId: department.id };
            const user = await models.User.create({ ...profile, authId: account.id, createdAt });
            users[username] = user.get({ plain: true });
        }
        await department.update({ headUserId: users[members[0].username].id });
    }
    return users;
}

export function schedulePeopleChanges({ context, users, workingTime }) {
    const resolveDate = (day) => getZonedDate(workingTime.resolveDay(day), context.config.timeZone);
    const cover = {
        deputyId: users[ABSENCE.deputy].id,
        from: resolveDate(ABSENCE.fromDay),
        to: resolveDate(ABSENCE.toDay),
    };
    const userId = users[DEACTIVATION.username].id;
    return [
        { at: workingTime.resolveHour(ABSENCE.hour), run: () => setCover(context, users[ABSENCE.username], cover) },
        {
            at: workingTime.resolveHour(DEACTIVATION.hour),
            run: () =>
                changeUserWithTasks(context, { userId, actor: users.helen }, () =>
                    context.models.User.update({ active: false }, { where: { id: userId } }),
                ),
        },
    ];
}
