import { checkRequestExtension } from '@countersign/domain/tasks/guards.js';
import { millisecondsInDay } from 'date-fns/constants';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, layout, spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useDetailPane } from '../../hooks/useDetailPane';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsWide } from '../../hooks/useIsWide';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../hooks/useSession';
import { getPersonName } from '../../utils/chainFormat';
import { Avatar } from '../Avatar';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { LabelledValue } from '../LabelledValue';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { DeadlineBadge } from '../tasks/DeadlineBadge';
import { Touchable } from '../Touchable';
import { TaskDescription } from './TaskDescription';

const MAX_LISTED_ASSIGNEES = 2;
const MIN_SINGLE_ROW_WIDTH = 375;

function AssigneesField({ task }) {
    const user = useCurrentUser();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const names = task.assigneeIds.map((userId) => getPersonName(task, userId, user));

    if (names.length <= MAX_LISTED_ASSIGNEES) {
        return <LabelledValue label={names.length === 1 ? 'Assignee' : 'Assignees'} value={names.join(', ')} />;
    }
    return (
        <>
            <Touchable onPress={() => setIsSheetOpen(true)} style={styles.pressableField}>
                <LabelledValue
                    label="Assignees"
                    value={`${names[0]} and ${names.length - 1} others`}
                    color={colors.brand}
                />
            </Touchable>
            <BottomSheet visible={isSheetOpen} title="Assignees" onClose={() => setIsSheetOpen(false)}>
                {task.assignees.map(({ id, fullName }) => (
                    <ListRow
                        key={id}
                        title={fullName}
                        description={task.people[id].active ? undefined : 'Deactivated'}
                        left={<Avatar name={fullName} size={36} />}
                    />
                ))}
            </BottomSheet>
        </>
    );
}

/** Brings the menu's "Ask for more time" forward from a day before the deadline. */
function ExtensionShortcut({ task, onPress }) {
    const user = useCurrentUser();
    const isOnline = useIsOnline();
    const isDeadlineNear = new Date(task.deadline) - useNow() < millisecondsInDay;
    if (!isDeadlineNear || task.status === 'submitted' || checkRequestExtension(task, user)) {
        return null;
    }
    return (
        <Button
            variant="text"
            icon="clock"
            label="Ask for more time"
            disabled={!isOnline}
            onPress={onPress}
            style={styles.shortcut}
        />
    );
}

export function TaskSummaryCard({ task, onRequestExtension }) {
    const user = useCurrentUser();
    const isWide = useIsWide();
    const { width } = useWindowDimensions();
    const { isBesideList } = useDetailPane();
    const { formatDateTime, getZoneLabel } = useDateFormat();

    const isSoleAssignee = task.assigneeIds.length === 1 && task.assigneeIds[0] === user.id;
    // The overdue badge is too wide to share a row with two fields.
    const isSingleRow = isSoleAssignee && width >= MIN_SINGLE_ROW_WIDTH && !task.overdue;
    const isSubmitted = task.status === 'submitted' || task.status === 'approved';
    const zoneLabel = getZoneLabel(task.deadline);

    const deadlineField = (
        <LabelledValue
            label={zoneLabel ? `Deadline, ${zoneLabel}` : 'Deadline'}
            value={formatDateTime(task.deadline)}
        />
    );
    const creatorField = <LabelledValue label="From" value={getPersonName(task, task.createdBy, user)} />;
    const submissionField = isSubmitted && (
        <LabelledValue label="Submitted on" value={formatDateTime(task.submittedAt)} />
    );
    const description = Boolean(task.description) && <TaskDescription text={task.description} />;

    const wideFields = (
        <Row wrap gap="md">
            <AssigneesField task={task} />
            {creatorField}
            {submissionField}
            {deadlineField}
            <DeadlineBadge task={task} />
        </Row>
    );
    const narrowFields = (
        <>
            <Row wrap>
                {deadlineField}
                {isSingleRow ? creatorField : task.status === 'approved' && submissionField}
                <DeadlineBadge task={task} />
            </Row>
            {!isSingleRow && (
                <Row wrap gap="md" align="flex-start">
                    <AssigneesField task={task} />
                    {creatorField}
                    {task.status === 'submitted' && submissionField}
                </Row>
            )}
        </>
    );

    return (
        <>
            {isBesideList && description}
            <Card role="group" aria-label="Summary" style={styles.card}>
                {isWide ? wideFields : narrowFields}
                <ExtensionShortcut task={task} onPress={onRequestExtension} />
                {!isBesideList && description && (
                    <>
                        <Divider />
                        {description}
                    </>
                )}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 14 },
    pressableField: {
        flexGrow: 1,
        flexShrink: 1,
        minHeight: layout.touchTarget,
        paddingTop: spacing.xs,
        marginVertical: -spacing.xs,
    },
    shortcut: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
