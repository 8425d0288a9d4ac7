import { DataTypes } from 'sequelize';
import { createId } from '../db/ids.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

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
    sequelize.define('RefreshToken', {
        tokenHash: { type: TEXT, primaryKey: true },
        sessionId: UUID,
        generation: INTEGER,
        expiresAt: DATE,
    });
    sequelize.define('AccountCode', {
        id: { type: UUID, primaryKey: true, defaultValue: createId },
        accountId: UUID,
        purpose: TEXT,
        state: TEXT,
        codeHash: TEXT,
        expiresAt: DATE,
        failedAttemptCount: INTEGER,
        nextMailAt: DATE,
        rejectionCount: INTEGER,
    });
}
