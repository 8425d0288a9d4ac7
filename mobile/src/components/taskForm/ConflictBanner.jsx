import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Banner } from '../Banner';
import { Button } from '../Button';

const FIELD_LABELS = {
    title: 'title',
    description: 'description',
    priority: 'priority',
    deadline: 'deadline',
    assigneeIds: 'assignees',
    steps: 'steps',
    approverIds: 'approval chain',
};

/** Names the fields whose changes conflict with another write. Renders nothing without `fieldNames`. */
export function ConflictBanner({ fieldNames, onRevert }) {
    if (fieldNames.length === 0) {
        return null;
    }
    return (
        <Banner
            role="alert"
            tone="warning"
            title="The task changed while you were editing"
            message={`Check your changes before you save again: ${fieldNames.map((name) => FIELD_LABELS[name]).join(', ')}.`}
        >
            <Button
                variant="text"
                icon="rotate-ccw"
                label="Undo these changes"
                onPress={onRevert}
                style={styles.button}
            />
        </Banner>
    );
}

const styles = StyleSheet.create({
    button: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
