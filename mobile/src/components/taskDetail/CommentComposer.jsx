import { commentSchema } from '@countersign/domain/tasks/inputSchemas.js';
import { StyleSheet, View } from 'react-native';

import { addComment } from '../../api/taskActions';
import { colors } from '../../constants/theme';
import { discardCommentDraft, discardSentDraft, setCommentText, useCommentDraft } from '../../hooks/useCommentDraft';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTaskMutation } from '../../hooks/useTaskMutation';
import { confirmAction } from '../../utils/feedback';
import { IconButton } from '../IconButton';
import { OfflineHint } from '../OfflineHint';
import { RetryBanner } from '../RetryBanner';
import { Row } from '../Row';
import { TextField } from '../TextField';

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
            <OfflineHint action="send your comment" />
            <Row align="stretch">
                <TextField
                    aria-label="Your comment"
                    placeholder="Write to everyone on this task"
                    multiline
                    autoFocus
                    value={draft.text}
                    error={isEmpty ? undefined : validation.error?.issues[0].message}
                    onChangeText={(text) => setCommentText(task.id, text)}
                    style={styles.field}
                />
                <View style={styles.buttons}>
                    <IconButton icon="x" label="Discard comment" onPress={confirmDiscard} />
                    <IconButton
                        icon="send"
                        label="Send"
                        color={colors.textInverse}
                        loading={mutation.isPending}
                        disabled={!isOnline || !validation.success || mutation.isPending}
                        onPress={sendComment}
                        style={styles.sendButton}
                    />
                </View>
            </Row>
        </>
    );
}

const styles = StyleSheet.create({
    field: { flex: 1 },
    buttons: { justifyContent: 'space-between' },
    sendButton: { backgroundColor: colors.brand },
});
