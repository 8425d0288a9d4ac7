import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { deleteEvent } from '../../api/events';
import { useIsOnline } from '../../hooks/useIsOnline';
import { confirmAction, showToast } from '../../utils/feedback';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { OfflineHint } from '../OfflineHint';

export function EventActions({ event }) {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const deletion = useMutation({
        mutationFn: () => deleteEvent(event.id),
        onSuccess() {
            showToast('Event deleted');
            // The user may have left the screen while the request was in flight.
            if (navigation.isFocused()) {
                navigation.goBack();
            }
        },
        onError: (error) => showToast(error.message),
    });

    async function confirmDeletion() {
        const isConfirmed = await confirmAction({
            title: 'Delete this event?',
            message: `“${event.title}” will be removed from everyone’s calendar.`,
            confirmLabel: 'Delete event',
            cancelLabel: 'Keep it',
            destructive: true,
        });
        if (isConfirmed) {
            deletion.mutate();
        }
    }

    return (
        <>
            <OfflineHint action="edit or delete" />
            <ButtonRow>
                <Button
                    variant="danger"
                    icon="trash-2"
                    label="Delete"
                    loading={deletion.isPending}
                    disabled={!isOnline}
                    onPress={confirmDeletion}
                />
                <Button
                    icon="edit-2"
                    label="Edit"
                    disabled={!isOnline}
                    onPress={() => navigation.navigate('EventForm', { eventId: event.id })}
                />
            </ButtonRow>
        </>
    );
}
