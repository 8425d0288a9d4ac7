import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isAccessError } from '../../api/ApiError';
import { spacing } from '../../constants/theme';
import { useHasCommentDraft } from '../../hooks/useCommentDraft';
import { useCurrentUser } from '../../hooks/useSession';
import { useStepTicks } from '../../hooks/useStepTicks';
import { useTask } from '../../hooks/useTask';
import { QueryState } from '../QueryState';
import { Row } from '../Row';
import { ScrollScreen } from '../ScrollScreen';
import { ActivityCard } from './ActivityCard';
import { AttentionBanner } from './AttentionBanner';
import { ChainCard } from './ChainCard';
import { CommentComposer } from './CommentComposer';
import { ExtensionCard } from './ExtensionCard';
import { ExtensionDialog } from './ExtensionDialog';
import { FilesCard } from './FilesCard';
import { renderPrimaryAction } from './PrimaryAction';
import { StatusBanner } from './StatusBanner';
import { StepsCard } from './StepsCard';
import { TaskSummaryCard } from './TaskSummaryCard';
import { TaskHeader } from './TaskHeader';
import { TaskMenu } from './TaskMenu';

const NOT_FOUND_STATE = {
    icon: 'archive',
    title: 'This task is no longer here',
    hint: 'It was deleted, or you are no longer part of it.',
};

function TaskSections({ task, onStepChange, onRequestExtension }) {
    return (
        <>
            <TaskSummaryCard task={task} onRequestExtension={onRequestExtension} />
            <StatusBanner task={task} />
            {task.flagged && <AttentionBanner task={task} />}
            {task.extensionRequest && <ExtensionCard key={task.extensionRequest.id} task={task} />}
            {/* The columns wrap instead of switching layouts, so rotating remounts nothing. */}
            <Row wrap align="flex-start" gap="md">
                <View style={styles.column}>
                    {task.steps.length > 0 && <StepsCard task={task} onStepChange={onStepChange} />}
                    <FilesCard task={task} />
                </View>
                <View style={styles.column}>
                    <ChainCard task={task} />
                    <ActivityCard task={task} />
                </View>
            </Row>
        </>
    );
}

function TaskDetail({ taskId, onClose }) {
    const user = useCurrentUser();
    const query = useTask(taskId);
    const { task, setStepDone } = useStepTicks(isAccessError(query.error) ? undefined : query.data);
    const hasCommentDraft = useHasCommentDraft(taskId);
    const [isExtensionDialogOpen, setIsExtensionDialogOpen] = useState(false);
    const openExtensionDialog = () => setIsExtensionDialogOpen(true);

    const footer = task && (hasCommentDraft ? <CommentComposer task={task} /> : renderPrimaryAction(task, user));
    const menu = task && <TaskMenu task={task} onRequestExtension={openExtensionDialog} onDeleted={onClose} />;

    return (
        <ScrollScreen
            wide
            header={<TaskHeader task={task} menu={menu} isTyping={hasCommentDraft} />}
            overlap={Boolean(task)}
            footer={footer}
            onRefresh={query.refetch}
        >
            <QueryState query={query} notFound={{ ...NOT_FOUND_STATE, action: { label: 'Close', onPress: onClose } }}>
                {() =>
                    task && (
                        <TaskSections task={task} onStepChange={setStepDone} onRequestExtension={openExtensionDialog} />
                    )
                }
            </QueryState>
            {task && (
                <ExtensionDialog
                    task={task}
                    visible={isExtensionDialogOpen}
                    onClose={() => setIsExtensionDialogOpen(false)}
                />
            )}
        </ScrollScreen>
    );
}

/** One task with all its actions, for the stack screen and the split view. `onClose` is called once the task is gone. */
export function TaskDetailPane({ taskId, onClose }) {
    // The key keeps one task's dialogs and pending requests from carrying over to the next.
    return <TaskDetail key={taskId} taskId={taskId} onClose={onClose} />;
}

const styles = StyleSheet.create({
    column: { flexGrow: 1, flexShrink: 1, flexBasis: 320, minWidth: 0, gap: spacing.md },
});
