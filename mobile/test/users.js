const organization = { name: 'Northfield University', timeZone: 'Europe/Berlin' };

/** Builds a /me record. */
export function createUser(overrides) {
    return {
        id: '00000000-0000-4000-8000-000000000001',
        fullName: 'Lena Fischer',
        email: 'lena.fischer@example.edu',
        role: 'staff',
        departmentId: '00000000-0000-4000-8000-0000000000d1',
        active: true,
        pushEnabled: true,
        reminderLeadHours: 24,
        organization,
        ...overrides,
    };
}

export const staffUser = createUser();

export const managerUser = createUser({
    id: '00000000-0000-4000-8000-000000000002',
    fullName: 'Maria Costa',
    email: 'maria.costa@example.edu',
    role: 'manager',
});

export const adminUser = createUser({
    id: '00000000-0000-4000-8000-000000000003',
    fullName: 'Helen Brandt',
    email: 'helen.brandt@example.edu',
    role: 'admin',
});
