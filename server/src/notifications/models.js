import { DataTypes } from 'sequelize';

const { BOOLEAN, DATE, TEXT, UUID } = DataTypes;

export function defineNotificationModels(sequelize) {
    sequelize.define('Notification', {
        id: { type: UUID, primaryKey: true },
        userId: UUID,
        type: TEXT,
        targetId: UUID,
        title: TEXT,
        body: TEXT,
        read: BOOLEAN,
        createdAt: DATE,
    });
}
