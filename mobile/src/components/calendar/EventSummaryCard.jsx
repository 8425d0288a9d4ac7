import { getEventReminderTime } from '@countersign/domain/calendar/events.js';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNow } from '../../hooks/useNow';
import { formatDuration } from '../../utils/format';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { Text } from '../Text';

function CountdownChip({ event }) {
    const now = useNow(event.startsAt);
    const startDelayMs = new Date(event.startsAt) - now;
    if (startDelayMs > 0) {
        return <Chip tone="info" label={`Starts in ${formatDuration(startDelayMs)}`} />;
    }
    return now < new Date(event.endsAt) ? (
        <Chip tone="success" label="Happening now" />
    ) : (
        <Chip tone="muted" label="Ended" />
    );
}

export function EventSummaryCard({ event, onShowInCalendar }) {
    const { formatPattern, formatLongDate, formatDateTime, formatIsoDate, formatTime, getZoneLabel } = useDateFormat();
    const endsOnLaterDay = formatIsoDate(event.startsAt) !== formatIsoDate(event.endsAt);
    const startTime = formatTime(event.startsAt);
    const timeRange = endsOnLaterDay ? `From ${startTime}` : `${startTime} – ${formatTime(event.endsAt)}`;
    return (
        <Card>
            <Row gap="lg">
                <View aria-hidden style={styles.dateTile}>
                    <Text variant="captionStrong" color={colors.textInverse} align="center" style={styles.month}>
                        {formatPattern(event.startsAt, 'MMM')}
                    </Text>
                    <Text variant="display" color={tones.event.text} align="center" style={styles.day}>
                        {formatPattern(event.startsAt, 'd')}
                    </Text>
                </View>
                <View style={styles.times}>
                    <Text variant="heading">{formatLongDate(event.startsAt)}</Text>
                    <Text color={colors.textSecondary}>
                        {[timeRange, getZoneLabel(event.startsAt)].filter(Boolean).join(', ')}
                    </Text>
                    <CountdownChip event={event} />
                </View>
            </Row>
            <Divider />
            {endsOnLaterDay && <ListRow icon="clock" title={formatDateTime(event.endsAt)} description="Ends" />}
            {event.location && <ListRow icon="map-pin" title={event.location} description="Location" />}
            {event.reminderPending && (
                <ListRow
                    icon="bell"
                    title={formatDateTime(getEventReminderTime(event))}
                    description="Everyone gets a reminder"
                />
            )}
            <ListRow icon="calendar" title="Show in calendar" onPress={onShowInCalendar} />
        </Card>
    );
}

const styles = StyleSheet.create({
    dateTile: { minWidth: 68, borderRadius: radii.banner, overflow: 'hidden', backgroundColor: tones.event.background },
    month: { paddingVertical: 3, textTransform: 'uppercase', letterSpacing: 1, backgroundColor: tones.event.dot },
    day: { paddingVertical: spacing.sm },
    times: { flex: 1, alignItems: 'flex-start', gap: 3 },
});
