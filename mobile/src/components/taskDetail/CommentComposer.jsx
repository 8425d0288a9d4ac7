import { commentSchema } from '@countersign/domain/tasks/inputSchemas.js';

import { addComment } from '../../api/taskActions';
import { discardCommentDraft, discardSentDraft, setCommentText, useCommentDraft } from '../../hooks/useCommentDraft';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTaskMutation } from '../../hooks/useTaskMutation';
import { confirmAction } from '../../utils/feedback';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { TextField } from '../TextField';
import { OfflineHint } from './OfflineHint';
import { RetryBanner } from './RetryBanner';

const DISCARD_CONFIRMATION = {
    title: 'Discard your comment?',
    message: 'It has not been sent.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep writing',
    destructive: true,
};

/** Edits the task's comment draft. It is the screen's footer, which stays above the keyboard. */
export function CommentComposer({ task }) {
    const isOnline = useIsOnline();
    const draft = useCommentDraft(task.id);
    const mutation = useTaskMutation(addComment, {
        hasRetryBanner: true,
        onSuccess: (_task, sentDraft) => discardSentDraft(sentDraft),
    });
    const isEmpty = draft.text.trim() === '';
    const validation = commentSchema.safeParse(draft);
    const sendComment = () => mutation.mutate({ taskId: task.id, ...draft });

    async function confirmDiscard() {
        if (isEmpty || (await confirmAction(DISCARD_CONFIRMATION))) {
            discardCommentDraft(task.id);
        }
    }

    return (
        <>
            <RetryBanner mutation={mutation} onRetry={sendComment} />
            <TextField
                aria-label="Your comment"
                placeholder="Write to everyone on this task"
                multiline
                autoFocus
                value={draft.text}
                error={isEmpty ? undefined : validation.error?.issues[0].message}
                onChangeText={(text) => setCommentText(task.id, text)}
            />
            <OfflineHint action="send your comment" />
            <ButtonRow>
                <Button variant="secondary" label="Cancel" onPress={confirmDiscard} />
                <Button
                    label="Send"
                    icon="send"
                    loading={mutation.isPending}
                    disabled={!isOnline || !validation.success}
                    onPress={sendComment}
                />
            </ButtonRow>
        </>
    );
}
