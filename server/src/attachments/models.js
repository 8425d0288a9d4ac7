import { DataTypes } from 'sequelize';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

export function defineAttachmentModels(sequelize) {
    sequelize.define('Attachment', {
        id: { type: UUID, primaryKey: true },
        taskId: UUID,
        uploaderId: UUID,
        fileName: TEXT,
        mimeType: TEXT,
        sizeBytes: INTEGER,
        storageKey: TEXT,
        kind: TEXT,
        round: INTEGER,
        createdAt: DATE,
    });
}
