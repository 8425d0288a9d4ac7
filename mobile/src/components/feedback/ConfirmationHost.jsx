import { resolveConfirmation, useFeedbackStore } from '../../utils/feedback';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from '../Dialog';

export function ConfirmationHost() {
    const confirmation = useFeedbackStore((state) => state.confirmation);
    if (!confirmation) {
        return null;
    }

    const { title, message, confirmLabel, cancelLabel, destructive } = confirmation;
    const buttons = (
        <ButtonRow minButtonWidth={150}>
            <Button variant="secondary" label={cancelLabel} onPress={() => resolveConfirmation(false)} />
            <Button
                variant={destructive ? 'destructive' : 'primary'}
                label={confirmLabel}
                onPress={() => resolveConfirmation(true)}
            />
        </ButtonRow>
    );
    return (
        <Dialog visible title={title} message={message} footer={buttons} onClose={() => resolveConfirmation(false)} />
    );
}
