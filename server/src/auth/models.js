import { DataTypes } from 'sequelize';
import { createId } from '../db/ids.js';

const { DATE, TEXT, UUID } = DataTypes;

export function defineAuthModels(sequelize) {
    sequelize.define('Account', {
        id: { type: UUID, primaryKey: true, defaultValue: createId },
        passwordHash: TEXT,
        createdAt: DATE,
    });
    sequelize.define('Session', {
        id: { type: UUID, primaryKey: true, defaultValue: createId },
        accountId: UUID,
        createdAt: DATE,
    });
}
