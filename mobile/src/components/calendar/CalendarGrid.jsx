import { daysInWeek } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { formatPeriodTitle } from '../../utils/calendarFormat';
import { createSwipeHandlers } from '../../utils/swipe';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { DayCell } from './DayCell';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
// On the narrowest phones the card takes some of the page's margin, so that each day stays a full touch target.
const MIN_GRID_WIDTH = daysInWeek * layout.touchTarget;

function splitIntoWeeks(days) {
    return Array.from({ length: days.length / daysInWeek }, (_, index) =>
        days.slice(index * daysInWeek, (index + 1) * daysInWeek),
    );
}

function getMonthPrefix(date) {
    return date.slice(0, 'yyyy-MM'.length);
}

/** The paging controls and the days: the whole month if `showsMonth`, otherwise the selected week. */
export function CalendarGrid({ days, selection, showsMonth }) {
    const { view, date, selectDate, openDay, shiftPeriod } = selection;
    const dateFormat = useDateFormat();
    const weeks = splitIntoWeeks(days);
    const selectedWeek = weeks.find((week) => week.some((day) => day.date === date));
    const highlightedWeek = view === 'week' && showsMonth ? selectedWeek : null;
    // Selecting a day of the only visible week would change nothing in the week view.
    const handleDayPress = view === 'week' && !showsMonth ? openDay : selectDate;
    const isOutsideMonth = (day) => showsMonth && getMonthPrefix(day.date) !== getMonthPrefix(date);

    return (
        <Card style={styles.card}>
            <View style={styles.toolbar}>
                <IconButton
                    icon="chevron-left"
                    label={`Previous ${view}`}
                    color={colors.text}
                    onPress={() => shiftPeriod(-1)}
                />
                <Text
                    variant="heading"
                    role="heading"
                    aria-level={2}
                    aria-live="polite"
                    align="center"
                    style={styles.column}
                >
                    {formatPeriodTitle(view, date, dateFormat)}
                </Text>
                <IconButton
                    icon="chevron-right"
                    label={`Next ${view}`}
                    color={colors.text}
                    onPress={() => shiftPeriod(1)}
                />
            </View>
            <View style={styles.grid} {...createSwipeHandlers(shiftPeriod)}>
                <View aria-hidden style={styles.weekdays}>
                    {WEEKDAY_LABELS.map((label) => (
                        <Text
                            key={label}
                            variant="caption"
                            align="center"
                            maxFontSizeMultiplier={1.3}
                            style={styles.column}
                        >
                            {label}
                        </Text>
                    ))}
                </View>
                {(showsMonth ? weeks : [selectedWeek]).map((week) => (
                    <View key={week[0].date} style={[styles.week, week === highlightedWeek && styles.highlightedWeek]}>
                        {week.map((day) => (
                            <DayCell
                                key={day.date}
                                day={day}
                                dateFormat={dateFormat}
                                isSelected={view !== 'week' && day.date === date}
                                isMuted={isOutsideMonth(day) && week !== highlightedWeek}
                                onPress={handleDayPress}
                            />
                        ))}
                    </View>
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { width: '100%', minWidth: MIN_GRID_WIDTH, alignSelf: 'center', gap: 0, padding: 6 },
    toolbar: { flexDirection: 'row', alignItems: 'center' },
    grid: { width: '100%', minWidth: MIN_GRID_WIDTH, alignSelf: 'center' },
    weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
    week: { flexDirection: 'row' },
    highlightedWeek: { borderRadius: radii.banner, backgroundColor: colors.primaryTint },
    column: { flex: 1 },
});
