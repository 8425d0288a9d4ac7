import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SELECTED_PROP } from '../../constants/accessibility';
import { colors, radii } from '../../constants/theme';
import { formatEntryCounts, listDotTones } from '../../utils/calendarFormat';
import { triggerHaptic } from '../../utils/haptics';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ToneDot } from './ToneDot';

const MAX_FONT_SCALE = 1.3;

function getNumberColor({ isSelected, isToday, isMuted }) {
    if (isSelected) return colors.textInverse;
    if (isToday) return colors.brand;
    return isMuted ? colors.textMuted : colors.text;
}

export function DayCell({ day: { date, entries }, dateFormat, isSelected, isMuted, onPress }) {
    const isToday = date === dateFormat.today;
    // Zoned formatting is slow on Hermes, and every selection renders up to 42 cells.
    const longDate = useMemo(() => dateFormat.formatLongDate(date), [dateFormat, date]);
    const labels = [longDate, isToday && 'today', entries.length > 0 && formatEntryCounts(entries)];
    const dotTones = listDotTones(entries);

    function handlePress() {
        triggerHaptic('selection');
        onPress(date);
    }

    return (
        <Touchable
            aria-label={labels.filter(Boolean).join(', ')}
            {...{ [SELECTED_PROP]: isSelected }}
            onPress={handlePress}
            style={styles.cell}
        >
            <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
                <Text
                    weight={isMuted ? 'regular' : 'medium'}
                    color={getNumberColor({ isSelected, isToday, isMuted })}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                    {Number(date.slice(-2))}
                </Text>
            </View>
            <View style={styles.dots}>
                {dotTones.map((tone, index) => (
                    <ToneDot key={index} tone={tone} />
                ))}
                {entries.length > dotTones.length && <Icon name="plus" size={10} color={colors.text} />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    cell: { flex: 1, alignItems: 'center', paddingTop: 3, paddingBottom: 1, borderRadius: radii.input },
    number: {
        width: 32,
        height: 32,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        overflow: 'hidden',
    },
    today: { borderWidth: 1, borderColor: colors.primaryMuted, backgroundColor: colors.primaryTint },
    selected: { borderColor: colors.brand, backgroundColor: colors.brand },
    dots: { height: 12, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
