import { StyleSheet, View } from 'react-native';
import { createOptions } from '../../constants/labels';
import { PERIOD_LABELS } from '../../constants/statsTexts';
import { DateField } from '../DateField';
import { Row } from '../Row';
import { SegmentedControl } from '../SegmentedControl';
import { PeriodStepper } from './PeriodStepper';

const OPTIONS = createOptions({ ...PERIOD_LABELS, custom: 'Dates' });

/** Chooses the week or month of `selection`, or, while `customRange` is not null, any two dates. */
export function RangeControls({ selection, customRange, error, onChangeCustomRange }) {
    function selectOption(value) {
        if (value === 'custom') {
            onChangeCustomRange(customRange ?? selection.range);
        } else {
            onChangeCustomRange(null);
            selection.setPeriod(value);
        }
    }

    function renderDateField(field, label) {
        return (
            <View style={styles.dateField}>
                <DateField
                    label={label}
                    value={customRange[field]}
                    error={error?.issues.find(({ path }) => path[0] === field)?.message}
                    onChange={(date) => onChangeCustomRange({ ...customRange, [field]: date })}
                />
            </View>
        );
    }

    return (
        <>
            <SegmentedControl
                label="Period"
                variant="surface"
                options={OPTIONS}
                value={customRange ? 'custom' : selection.period}
                onChange={selectOption}
            />
            {customRange ? (
                <Row wrap align="flex-start">
                    {renderDateField('from', 'First day')}
                    {renderDateField('to', 'Last day')}
                </Row>
            ) : (
                <PeriodStepper selection={selection} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    dateField: { flexGrow: 1, width: 156 },
});
