import { isOverdue } from '@countersign/domain/tasks/state.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { STATUS_LABELS } from '../../constants/labels';
import { colors, spacing, statusTones } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNow } from '../../hooks/useNow';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { Text } from '../Text';

/** The chip moves below a title that would otherwise be narrower than this. */
function getMinTitleWidth(title) {
    return title.length > 40 ? 240 : 130;
}

export function getEventChipProps({ important }) {
    return important ? { tone: 'event', icon: 'star', label: 'Important' } : { tone: 'event', label: 'Event' };
}

function EntryLayout({ time, title, description, chipProps, isLate, onPress }) {
    const { fontScale } = useWindowDimensions();
    const accentColor = isLate ? colors.danger : undefined;
    return (
        <Card aria-label={[title, time, description, chipProps.label].join(', ')} onPress={onPress} style={styles.card}>
            <Text variant="bodyStrong" color={accentColor} style={styles.time}>
                {time}
            </Text>
            <Row wrap style={styles.content}>
                <View style={[styles.labels, { flexBasis: getMinTitleWidth(title) * fontScale }]}>
                    <Text variant="bodyStrong" numberOfLines={3}>
                        {title}
                    </Text>
                    <Text variant="caption" color={accentColor} numberOfLines={2}>
                        {description}
                    </Text>
                </View>
                <Chip {...chipProps} />
            </Row>
        </Card>
    );
}

function DeadlineCard({ entry: { task } }) {
    const navigation = useNavigation();
    const { formatTime } = useDateFormat();
    const isLate = isOverdue(task, useNow(task.deadline));
    const [firstAssignee, ...otherAssignees] = task.assignees;
    const otherCountText = otherAssignees.length > 0 ? ` +${otherAssignees.length}` : '';
    return (
        <EntryLayout
            time={formatTime(task.deadline)}
            title={task.title}
            description={`${isLate ? 'Overdue' : 'Deadline'}, ${firstAssignee.fullName}${otherCountText}`}
            chipProps={{ tone: statusTones[task.status], label: STATUS_LABELS[task.status] }}
            isLate={isLate}
            onPress={() => navigation.push('TaskDetail', { taskId: task.id })}
        />
    );
}

function EventCard({ entry: { event, startsAt, isAllDay, continuesNextDay } }) {
    const navigation = useNavigation();
    const { formatTime, formatDate } = useDateFormat();
    const endText = continuesNextDay ? formatDate(event.endsAt) : formatTime(event.endsAt);
    return (
        <EntryLayout
            time={isAllDay ? 'All day' : formatTime(startsAt)}
            title={event.title}
            description={event.location ? `${event.location}, until ${endText}` : `Until ${endText}`}
            chipProps={getEventChipProps(event)}
            onPress={() => navigation.push('EventDetail', { eventId: event.id })}
        />
    );
}

/** A deadline or an event of one day. Pressing it opens the task or the event. */
export function EntryCard({ entry }) {
    return entry.type === 'task' ? <DeadlineCard entry={entry} /> : <EventCard entry={entry} />;
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
    time: { minWidth: 50 },
    content: { flex: 1, rowGap: spacing.xs },
    labels: { flexGrow: 1, flexShrink: 1 },
});
