import { isNewSinceLastRound } from '@countersign/domain/tasks/state.js';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { formatCount } from '../../utils/format';
import { formatStage, formatWaitingTime } from '../../utils/taskFormat';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { AttachmentRow } from '../taskDetail/AttachmentRow';
import { DecisionButtons } from '../taskDetail/DecisionButtons';
import { AssigneeLine } from '../tasks/AssigneeLine';
import { TaskTitle } from '../tasks/TaskTitle';
import { Touchable } from '../Touchable';
import { StageBar } from './StageBar';

const MAX_VISIBLE_RESULT_COUNT = 3;

/** A row of the approvals scope: a task that awaits the user's decision, with its newest results. */
export function WaitingCard({ task, selected, onPress }) {
    const now = useNow();
    const { waitingSince, coveringForName } = task.stage;
    const hiddenResultCount = task.results.length - MAX_VISIBLE_RESULT_COUNT;
    const isResubmitted = task.round > 1;

    return (
        <Card selected={selected} role="group" aria-label={task.title}>
            <Touchable onPress={onPress} style={styles.summary}>
                <TaskTitle task={task}>
                    <Chip tone="warning" label={formatStage(task)} />
                </TaskTitle>
                <StageBar currentStage={task.currentStage} stageCount={task.stagesTotal} />
                <AssigneeLine task={task} caption={formatWaitingTime(waitingSince, now)} />
                {(isResubmitted || coveringForName !== null) && (
                    <Row wrap>
                        {isResubmitted && <Chip tone="muted" icon="rotate-ccw" label={`Round ${task.round}`} />}
                        {coveringForName !== null && (
                            <Chip tone="info" icon="user-check" label={`Covering for ${coveringForName}`} />
                        )}
                    </Row>
                )}
            </Touchable>
            {task.results.slice(0, MAX_VISIBLE_RESULT_COUNT).map((result) => (
                <AttachmentRow key={result.id} attachment={result} isNew={isNewSinceLastRound(task, result)} />
            ))}
            {hiddenResultCount > 0 && (
                <Button
                    variant="text"
                    label={`Show ${formatCount(hiddenResultCount, 'more file')}`}
                    onPress={onPress}
                />
            )}
            <DecisionButtons taskId={task.id} stageId={task.stage.id} version={task.version} title={task.title} />
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: { gap: spacing.md },
});
