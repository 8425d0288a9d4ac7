import { shiftDate } from '@countersign/domain/periods.js';
import { StyleSheet, View } from 'react-native';
import { colors, layout, spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { triggerHaptic } from '../../utils/haptics';
import { formatPeriod } from '../../utils/statsFormat';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Steps through `selection` (see usePeriodSelection). The title of an earlier period returns to the current one. */
export function PeriodStepper({ selection }) {
    const { period, range, isCurrent, selectDate } = selection;
    const dateFormat = useDateFormat();

    function stepPeriod(count) {
        triggerHaptic('selection');
        selectDate(shiftDate(range.from, period, count));
    }

    const title = (
        <Text variant="heading" align="center">
            {formatPeriod(dateFormat, period, range)}
        </Text>
    );

    return (
        <View style={styles.stepper}>
            <IconButton
                icon="chevron-left"
                label={`Previous ${period}`}
                color={colors.text}
                onPress={() => stepPeriod(-1)}
            />
            <View aria-live="polite" style={styles.titleArea}>
                {isCurrent ? (
                    <View accessible style={styles.title}>
                        {title}
                        <Text variant="caption">{`This ${period}`}</Text>
                    </View>
                ) : (
                    <Touchable onPress={() => selectDate(dateFormat.today)} style={styles.title}>
                        {title}
                        <Text variant="captionStrong" color={colors.brand}>{`Back to this ${period}`}</Text>
                    </Touchable>
                )}
            </View>
            <IconButton
                icon="chevron-right"
                label={`Next ${period}`}
                color={colors.text}
                disabled={isCurrent}
                onPress={() => stepPeriod(1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
    titleArea: { flex: 1 },
    title: { minHeight: layout.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
