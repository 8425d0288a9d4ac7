import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { triggerHaptic } from '../utils/haptics';
import { Chip } from './Chip';
import { Field } from './Field';

/** A single choice among `options` (`{ value, label }`), shown as wrapping chips. */
export function ChipGroup({ label, options, value, onChange, error, hint, disabled }) {
    function selectOption(option) {
        triggerHaptic('selection');
        onChange(option.value);
    }

    return (
        <Field label={label} error={error} hint={hint}>
            <View role="radiogroup" aria-label={label} style={styles.chips}>
                {options.map((option) => {
                    const isSelected = option.value === value;
                    return (
                        <Chip
                            key={String(option.value)}
                            role="radio"
                            aria-checked={isSelected}
                            label={option.label}
                            icon={isSelected ? 'check' : undefined}
                            tone={isSelected ? 'selected' : 'muted'}
                            disabled={disabled}
                            onPress={() => selectOption(option)}
                        />
                    );
                })}
            </View>
        </Field>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
