// The test organization is in Europe/Berlin, which is one hour ahead of UTC on these dates. 5 February 2140 is a Friday.
export function buildEvent(overrides) {
    return {
        id: 'event-1',
        title: 'Faculty council',
        startsAt: '2140-02-05T09:00:00.000Z',
        endsAt: '2140-02-05T11:00:00.000Z',
        location: 'Main hall',
        important: false,
        reminderPending: false,
        createdBy: 'admin',
        createdAt: '2020-01-01T00:00:00.000Z',
        updatedAt: '2020-01-01T00:00:00.000Z',
        version: 1,
        ...overrides,
    };
}
