import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

/** A sheet of filter fields. Each choice applies at once, so closing the sheet in any way keeps it. */
export function FilterSheet({ visible, closeLabel, onReset, onClose, children }) {
    const footer = (
        <ButtonRow>
            <Button variant="secondary" label="Reset" onPress={onReset} />
            <Button label={closeLabel} onPress={onClose} />
        </ButtonRow>
    );

    return (
        <BottomSheet visible={visible} title="Filters" footer={footer} onClose={onClose}>
            {children}
        </BottomSheet>
    );
}
