import { countDays } from '@countersign/domain/periods.js';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useEndCover } from '../../hooks/useCover';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentUser } from '../../hooks/useSession';
import { confirmAction, showToast } from '../../utils/feedback';
import { formatCount } from '../../utils/format';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { OfflineHint } from '../OfflineHint';
import { Row } from '../Row';
import { ScrollScreen } from '../ScrollScreen';
import { Text } from '../Text';
import { CoverRulesCard } from './CoverRulesCard';

export function CoverSummary({ header, cover, onEdit }) {
    const user = useCurrentUser();
    const isOnline = useIsOnline();
    const { today, formatDateRange } = useDateFormat();
    const { mutateAsync: endCover, isPending } = useEndCover();
    const hasStarted = cover.from <= today;

    async function confirmEndCover() {
        const isConfirmed = await confirmAction({
            title: 'End your cover?',
            message: hasStarted
                ? `Approvals that ${cover.deputyName} has not decided come back to you now.`
                : `${cover.deputyName} will not get your approvals.`,
            confirmLabel: 'End cover',
            cancelLabel: 'Keep it',
            destructive: true,
        });
        if (!isConfirmed) {
            return;
        }
        try {
            await endCover();
            showToast('Your cover has ended.');
        } catch (error) {
            showToast(error.message);
        }
    }

    const footer = (
        <>
            <OfflineHint action="change your cover" />
            <ButtonRow>
                <Button
                    variant="danger"
                    label="End cover"
                    loading={isPending}
                    disabled={!isOnline}
                    onPress={confirmEndCover}
                />
                <Button label="Change" disabled={!isOnline} onPress={onEdit} />
            </ButtonRow>
        </>
    );

    return (
        <ScrollScreen header={header} footer={footer}>
            <Card role="group" aria-label="Your cover" style={styles.card}>
                <Row gap="md">
                    <Avatar name={user.fullName} size={56} />
                    <Icon name="arrow-right" color={colors.brand} />
                    <Avatar name={cover.deputyName} size={56} />
                </Row>
                <View style={styles.labels}>
                    <Text variant="subtitle" role="heading" aria-level={2} align="center">
                        {cover.deputyName} {hasStarted ? 'is covering' : 'will cover'} for you
                    </Text>
                    <Text color={colors.textMuted} align="center">
                        {formatDateRange(cover.from, cover.to)}, {formatCount(countDays(cover), 'day')}
                    </Text>
                </View>
                <Chip tone={hasStarted ? 'success' : 'info'} label={hasStarted ? 'Active now' : 'Planned'} />
            </Card>
            <CoverRulesCard />
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', paddingVertical: spacing.xxl },
    labels: { alignSelf: 'stretch' },
});
