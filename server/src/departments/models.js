import { DataTypes } from 'sequelize';
import { createId } from '../db/ids.js';

const { TEXT, UUID } = DataTypes;

export function defineDepartmentModels(sequelize) {
    sequelize.define('Department', {
        id: { type: UUID, primaryKey: true, defaultValue: createId },
        name: TEXT,
        headUserId: UUID,
    });
}
