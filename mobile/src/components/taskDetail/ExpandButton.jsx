import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Button } from '../Button';

/** Toggles a collapsed section. */
export function ExpandButton({ isExpanded, onChange, expandLabel, collapseLabel = 'Show less' }) {
    return (
        <Button
            variant="text"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={isExpanded ? collapseLabel : expandLabel}
            aria-expanded={isExpanded}
            onPress={() => onChange(!isExpanded)}
            style={styles.button}
        />
    );
}

const styles = StyleSheet.create({
    button: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
