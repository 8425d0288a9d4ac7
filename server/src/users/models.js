import { DataTypes } from 'sequelize';
import { createId } from '../db/ids.js';
import { defineNameAttributes } from '../db/namedRecords.js';

const { BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

export function defineUserModels(sequelize) {
    sequelize.define('User', {
        id: { type: UUID, primaryKey: true, defaultValue: createId },
        authId: UUID,
        ...defineNameAttributes('fullName'),
        email: TEXT,
        role: TEXT,
        departmentId: UUID,
        active: BOOLEAN,
        pushEnabled: BOOLEAN,
        reminderLeadHours: INTEGER,
        deputyId: UUID,
        awayStartsAt: DATE,
        awayEndsAt: DATE,
        createdAt: DATE,
    });
}
