import { DataTypes } from 'sequelize';
import { createId } from '../db/ids.js';
import { defineNameAttributes } from '../db/namedRecords.js';

const { UUID } = DataTypes;

export function defineDepartmentModels(sequelize) {
    sequelize.define('Department', {
        id: { type: UUID, primaryKey: true, defaultValue: createId },
        ...defineNameAttributes('name'),
        headUserId: UUID,
    });
}
