import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { revokeCalendarLink } from '../../api/calendar';
import { colors, radii, spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { confirmAction, showToast } from '../../utils/feedback';
import { canShareLink, copyLink, shareLink } from '../../utils/linkSharing';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';
import { SectionCard } from '../SectionCard';
import { Text } from '../Text';

const REVOCATION_CONFIRMATION = {
    title: 'Revoke this link?',
    message: 'Calendars that use it stop updating. You can create a new link afterwards.',
    confirmLabel: 'Revoke',
    destructive: true,
};

export function CalendarLinkCard({ link }) {
    const isOnline = useIsOnline();
    const { formatPattern } = useDateFormat();
    const revocation = useMutation({
        mutationFn: revokeCalendarLink,
        onSuccess: () => showToast('Link revoked'),
        onError: (error) => showToast(error.message),
    });

    async function confirmRevocation() {
        if (await confirmAction(REVOCATION_CONFIRMATION)) {
            revocation.mutate();
        }
    }

    return (
        <SectionCard icon="link" title="Your link" caption={`Since ${formatPattern(link.createdAt, 'd MMM yyyy')}`}>
            <View style={styles.urlBox}>
                <Text selectable variant="caption" color={colors.text}>
                    {link.url}
                </Text>
            </View>
            <Text variant="caption">Keep it private: anyone who has it can read your deadlines and the events.</Text>
            <ButtonRow>
                <Button icon="copy" label="Copy link" onPress={() => copyLink(link.url)} />
                {canShareLink() && (
                    <Button variant="secondary" icon="share" label="Share" onPress={() => shareLink(link.url)} />
                )}
            </ButtonRow>
            <Divider />
            <ListRow
                destructive
                icon="slash"
                title="Revoke link"
                description="It stops working at once."
                right={null}
                disabled={!isOnline || revocation.isPending}
                onPress={confirmRevocation}
            />
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    urlBox: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.surfaceMuted },
});
