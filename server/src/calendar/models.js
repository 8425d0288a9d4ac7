import { DataTypes } from 'sequelize';

const { BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

export function defineCalendarModels(sequelize) {
    sequelize.define('Event', {
        id: { type: UUID, primaryKey: true },
        title: TEXT,
        startsAt: DATE,
        endsAt: DATE,
        location: TEXT,
        important: BOOLEAN,
        reminderPending: BOOLEAN,
        version: INTEGER,
        createdBy: UUID,
        createdAt: DATE,
        updatedAt: DATE,
    });

    sequelize.define('CalendarLink', {
        id: { type: UUID, primaryKey: true },
        userId: UUID,
        createdAt: DATE,
    });
}
