import { DomainError } from '@countersign/domain/errors.js';
import { TASK_REFUSALS } from '@countersign/domain/tasks/refusals.js';
import { getParentTaskId, getTask } from '../tasks/queries.js';

/** Returns the attachment if `actor` may see its task. */
export async function getAttachment(context, actor, attachmentId) {
    const task = await getTask(context, actor, await getParentTaskId(context.models.Attachment, attachmentId));
    const attachment = task.attachments.find(({ id }) => id === attachmentId);
    if (!attachment) {
        throw new DomainError(TASK_REFUSALS.notFound);
    }
    return attachment;
}
