import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useSession';
import { Avatar } from '../Avatar';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { InputFrame } from '../InputFrame';
import { PeoplePickerSheet } from '../people/PeoplePickerSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const PLACEHOLDER = 'Choose a deputy';

/** Shows `deputyName`, and calls `onSelect(person)` with the manager or admin picked in its sheet. */
export function DeputyField({ deputyName, error, onSelect }) {
    const user = useCurrentUser();
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    return (
        <Field label="Deputy" error={error} hint="Any manager or administrator">
            <Touchable aria-label={`Deputy, ${deputyName ?? PLACEHOLDER}`} onPress={() => setIsPickerOpen(true)}>
                <InputFrame focused={isPickerOpen} invalid={Boolean(error)}>
                    {deputyName ? (
                        <Avatar name={deputyName} size={28} />
                    ) : (
                        <Icon name="user-plus" size={16} color={colors.brand} />
                    )}
                    <Text color={deputyName ? colors.text : colors.textMuted} style={styles.value}>
                        {deputyName ?? PLACEHOLDER}
                    </Text>
                    <Icon name="chevron-down" size={18} />
                </InputFrame>
            </Touchable>
            <PeoplePickerSheet
                visible={isPickerOpen}
                title={PLACEHOLDER}
                purpose="approver"
                excludedIds={[user.id]}
                onSelect={onSelect}
                onClose={() => setIsPickerOpen(false)}
            />
        </Field>
    );
}

const styles = StyleSheet.create({
    value: { flex: 1, paddingVertical: spacing.xs },
});
