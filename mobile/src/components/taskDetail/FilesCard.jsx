import { ATTACHMENT_KINDS, TASK_LIMITS } from '@countersign/domain/tasks/constants.js';
import { checkAddAttachment, checkRemoveAttachment } from '@countersign/domain/tasks/guards.js';
import { isNewSinceLastRound, isOpen } from '@countersign/domain/tasks/state.js';

import { useCurrentUser } from '../../hooks/useSession';
import { useUploads } from '../../hooks/useUploads';
import { OfflineHint } from '../OfflineHint';
import { SectionCard } from '../SectionCard';
import { Text } from '../Text';
import { AttachmentRow } from './AttachmentRow';
import { UploadButton } from './UploadButton';
import { UploadRow } from './UploadRow';

export function FilesCard({ task }) {
    const user = useCurrentUser();
    const uploads = useUploads(task.id);
    const { maxAttachmentCount } = TASK_LIMITS;

    const attachments = ATTACHMENT_KINDS.flatMap((kind) => task.attachments.filter((file) => file.kind === kind));
    const editableKinds = ATTACHMENT_KINDS.filter((kind) => !checkRemoveAttachment(task, user, kind));
    const isEditable = editableKinds.length > 0;
    const limitRefusal = isEditable ? checkAddAttachment(task, user, editableKinds[0]) : null;
    const isEmpty = attachments.length === 0 && uploads.length === 0;

    return (
        <SectionCard icon="paperclip" title="Files" caption={`${attachments.length} of ${maxAttachmentCount}`} gap="sm">
            {attachments.map((attachment) => (
                <AttachmentRow
                    key={attachment.id}
                    attachment={attachment}
                    isNew={isNewSinceLastRound(task, attachment)}
                    isRemovable={editableKinds.includes(attachment.kind)}
                />
            ))}
            {uploads.map((upload) => (
                <UploadRow key={upload.id} upload={upload} />
            ))}
            {isEmpty && !editableKinds.includes('result') && (
                <Text variant="caption">
                    {isOpen(task) ? 'Results appear here once they are uploaded.' : 'This task has no files.'}
                </Text>
            )}
            {limitRefusal ? (
                <Text variant="caption">{limitRefusal.message}</Text>
            ) : (
                editableKinds.map((kind) => (
                    <UploadButton
                        key={kind}
                        taskId={task.id}
                        kind={kind}
                        maxCount={maxAttachmentCount - attachments.length}
                    />
                ))
            )}
            {isEditable && <OfflineHint action="add or remove files" />}
        </SectionCard>
    );
}
