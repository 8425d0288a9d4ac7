// The demo's people and events, and what happens to them.
import { eventInputSchema } from '@countersign/domain/calendar/schemas.js';
import { getZonedDate } from '@countersign/domain/periods.js';
import { parseInput } from '@countersign/domain/schemas.js';
import { hashPassword } from '@countersign/server/src/auth/passwords.js';
import { createEvent } from '@countersign/server/src/calendar/eventCommands.js';
import { setCover } from '@countersign/server/src/tasks/cover.js';
import { updateUser } from '@countersign/server/src/users/commands.js';
import { inviteUser } from '@countersign/server/src/users/invitations.js';
import { EVENTS } from './events.js';
import { DEMO_EMAIL_DOMAIN, DEMO_PASSWORD } from './logins.js';
import { ABSENCE, DEACTIVATION, DEPARTMENTS, INVITATION } from './people.js';

const EVENT_LEAD_DAY_COUNT = 15;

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
    const { resolveDay, resolveHour } = workingTime;
    const cover = {
        deputyId: users[ABSENCE.deputy].id,
        from: getZonedDate(resolveDay(ABSENCE.fromDay), context.config.timeZone),
        to: getZonedDate(resolveDay(ABSENCE.toDay), context.config.timeZone),
    };
    const deactivation = { actor: users.helen, userId: users[DEACTIVATION.username].id, input: { active: false } };
    const invitee = {
        fullName: INVITATION.fullName,
        email: getEmail(INVITATION.username),
        role: 'staff',
        departmentId: users[INVITATION.manager].departmentId,
    };
    return [
        { at: resolveHour(ABSENCE.hour), run: () => setCover(context, users[ABSENCE.username], cover) },
        { at: resolveHour(DEACTIVATION.hour), run: () => updateUser(context, deactivation) },
        { at: resolveHour(INVITATION.hour), run: () => inviteUser(context, { actor: users.helen, input: invitee }) },
    ];
}

export function scheduleEvents({ context, users, workingTime: { resolveDay } }) {
    return EVENTS.map(({ day, endDay = day, hours: [startHour, endHour], ...fields }) => {
        const times = { startsAt: resolveDay(day, startHour), endsAt: resolveDay(endDay, endHour) };
        const input = parseInput(eventInputSchema, { ...fields, ...times });
        const creationDay = Math.min(day - EVENT_LEAD_DAY_COUNT, -1);
        return {
            at: resolveDay(creationDay, startHour),
            run: () => createEvent(context, { actor: users.helen, input }),
        };
    });
}
