import { hashPassword } from '../../server/src/auth/passwords.js';
import { createApiClient } from './apiClient.js';

export const TEST_PASSWORD = 'correct horse battery';

let passwordHashPromise;
let sequenceNumber = 0;

export async function createDepartment({ context }, name = `Department ${++sequenceNumber}`) {
    const department = await context.models.Department.create({ name });
    return department.get({ plain: true });
}

/** Creates an activated, signed-in user. `user.api` calls the API as that user. */
export async function createUser({ context, apiUrl }, attributes = {}) {
    const { Account, Session, User } = context.models;
    const createdAt = context.getNow();
    const number = ++sequenceNumber;
    passwordHashPromise ??= hashPassword(TEST_PASSWORD);
    const account = await Account.create({ passwordHash: await passwordHashPromise, createdAt });
    const defaults = { fullName: `Person ${number}`, email: `person${number}@university.example`, role: 'staff' };
    const user = await User.create({ ...defaults, authId: account.id, createdAt, ...attributes });
    const session = await Session.create({ accountId: account.id, createdAt });
    const accessToken = await context.accessTokens.signToken({ user, sessionId: session.id });
    return { ...user.get({ plain: true }), accessToken, api: createApiClient(apiUrl, accessToken) };
}

/**
 * Two new departments and seven users. `manager`, `staff` and `colleague` are in `department`;
 * `approver`, `deputy` (both managers) and `outsider` (staff) are in `otherDepartment`; `admin` is in none.
 */
export async function createOrganization(server, factory = { createDepartment, createUser }) {
    const department = await factory.createDepartment(server);
    const otherDepartment = await factory.createDepartment(server);
    const createMember = (fullName, role, { id }) => factory.createUser(server, { fullName, role, departmentId: id });
    return {
        clock: server.clock,
        department,
        otherDepartment,
        admin: await factory.createUser(server, { fullName: 'Helen Brandt', role: 'admin' }),
        manager: await createMember('Maria Costa', 'manager', department),
        staff: await createMember('Lena Fischer', 'staff', department),
        colleague: await createMember('Tom Becker', 'staff', department),
        approver: await createMember('Daniel Okafor', 'manager', otherDepartment),
        deputy: await createMember('Priya Nair', 'manager', otherDepartment),
        outsider: await createMember('Omar Haddad', 'staff', otherDepartment),
    };
}
