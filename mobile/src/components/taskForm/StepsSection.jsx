import { TASK_LIMITS } from '@countersign/domain/tasks/constants.js';
import { useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../utils/format';
import { ActionSheet } from '../ActionSheet';
import { Button } from '../Button';
import { Field } from '../Field';
import { FormTextField } from '../FormTextField';
import { Row } from '../Row';
import { SectionCard } from '../SectionCard';
import { LockNote } from './LockNote';
import { OrderNumber } from './OrderNumber';

const { maxStepCount } = TASK_LIMITS;

export function StepsSection({ control, lock }) {
    // The default keyName would hide the `id` of a stored step.
    const { fields, insert, move, remove } = useFieldArray({ control, name: 'steps', keyName: 'key' });
    const { errors } = useFormState({ control, name: 'steps' });
    const [menuIndex, setMenuIndex] = useState(null);
    const isLocked = Boolean(lock.reason);
    const isEmpty = fields.length === 0;
    const canAddStep = !isLocked && fields.length < maxStepCount;

    function insertStep(index) {
        insert(index, { text: '' }, { focusName: `steps.${index}.text` });
    }

    const addButtonProps = { icon: 'plus', label: 'Add step', onPress: () => insertStep(fields.length) };
    const menuActions = [
        {
            label: 'Move up',
            icon: 'arrow-up',
            disabled: menuIndex === 0,
            onPress: () => move(menuIndex, menuIndex - 1),
        },
        {
            label: 'Move down',
            icon: 'arrow-down',
            disabled: menuIndex === fields.length - 1,
            onPress: () => move(menuIndex, menuIndex + 1),
        },
        { label: 'Remove step', icon: 'trash-2', destructive: true, onPress: () => remove(menuIndex) },
    ];

    function renderStep({ key }, index) {
        const menuButton = {
            icon: 'more-vertical',
            label: `Move or remove step ${index + 1}`,
            onPress: () => setMenuIndex(index),
        };
        return (
            <Row key={key} align="flex-start">
                <OrderNumber index={index} style={styles.number} />
                <FormTextField
                    control={control}
                    name={`steps.${index}.text`}
                    aria-label={`Step ${index + 1}`}
                    placeholder="What needs doing?"
                    autoGrow
                    disabled={isLocked}
                    action={isLocked ? undefined : menuButton}
                    enterKeyHint={canAddStep ? 'next' : 'done'}
                    submitBehavior={canAddStep ? 'submit' : 'blurAndSubmit'}
                    onSubmitEditing={() => canAddStep && insertStep(index + 1)}
                    style={styles.input}
                />
            </Row>
        );
    }

    return (
        <SectionCard
            icon="list"
            title="Steps"
            caption={!isEmpty && formatCount(fields.length, 'step')}
            action={isEmpty && canAddStep && <Button variant="text" {...addButtonProps} />}
        >
            {fields.map(renderStep)}
            {Boolean(errors.steps?.message) && <Field error={errors.steps.message} />}
            {!isEmpty && canAddStep && <Button variant="text" style={styles.addButton} {...addButtonProps} />}
            <LockNote reason={lock.reason} />
            <ActionSheet
                visible={menuIndex !== null}
                title={`Step ${menuIndex + 1}`}
                actions={menuActions}
                onClose={() => setMenuIndex(null)}
            />
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    number: { marginTop: 14 },
    input: { flex: 1 },
    addButton: { alignSelf: 'flex-start', marginVertical: -6 },
});
