import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCalendarMonth } from '../../hooks/useCalendar';
import { listEntries } from '../../utils/agenda';
import { Button } from '../Button';
import { Text } from '../Text';
import { EntryCard } from './EntryCard';

const MAX_ENTRY_COUNT = 5;

/** The user's other deadlines and events on `date`. Renders nothing if there are none. */
export function SameDayEntries({ date, eventId, onShowAll }) {
    const { days } = useCalendarMonth(date);
    const entries = listEntries(days, 'day', date).filter(({ event }) => event?.id !== eventId);

    if (entries.length === 0) {
        return null;
    }
    return (
        <>
            <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
                Also on this day
            </Text>
            {entries.slice(0, MAX_ENTRY_COUNT).map((entry) => (
                <EntryCard key={entry.id} entry={entry} />
            ))}
            {entries.length > MAX_ENTRY_COUNT && (
                <Button variant="text" label="See the whole day" onPress={onShowAll} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    heading: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
