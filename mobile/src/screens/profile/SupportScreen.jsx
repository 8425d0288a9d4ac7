import { Linking, Platform, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionCard } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { APP_VERSION, SUPPORT_CONTACT } from '../../constants/config';
import { ROLE_LABELS } from '../../constants/labels';
import { colors } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useCurrentUser, useTokenClaims } from '../../hooks/useSession';
import { showToast } from '../../utils/feedback';

const PLATFORM_NAME = Platform.select({ ios: 'iOS', android: 'Android', web: 'the web' });
const VERSION_LABEL = `${APP_VERSION} for ${PLATFORM_NAME}`;

function listContactMethods({ email, phone, url }) {
    const subject = encodeURIComponent(`Countersign ${VERSION_LABEL}`);
    return [
        email && { icon: 'mail', title: 'Send an email', address: email, url: `mailto:${email}?subject=${subject}` },
        phone && { icon: 'phone', title: 'Call', address: phone, url: `tel:${phone.replace(/[^\d+]/g, '')}` },
        url && { icon: 'globe', title: 'Open the help pages', address: url.replace(/^https?:\/\//, ''), url },
    ].filter(Boolean);
}

async function openContactMethod({ address, url }) {
    try {
        await Linking.openURL(url);
    } catch {
        showToast(`This device has no app that can open ${address}.`);
    }
}

function DetailRow({ label, value }) {
    return (
        <Row wrap justify="space-between" style={styles.detailRow}>
            <Text color={colors.textMuted}>{label}</Text>
            <Text weight="medium" selectable style={styles.detailValue}>
                {value}
            </Text>
        </Row>
    );
}

export function SupportScreen() {
    const user = useCurrentUser();
    const claims = useTokenClaims();
    const { formatTimestamp } = useDateFormat();
    const contactMethods = listContactMethods(SUPPORT_CONTACT);
    const hint = contactMethods.length > 0 ? SUPPORT_CONTACT.hours : 'Ask your administrator for help with the app.';

    return (
        <ScrollScreen header={<Header title="Support" />}>
            <Card role="group" aria-label="Contact">
                <EmptyState compact icon="life-buoy" title={SUPPORT_CONTACT.name || 'Technical help'} hint={hint} />
                {contactMethods.map((method) => (
                    <ListRow
                        key={method.url}
                        role="link"
                        icon={method.icon}
                        title={method.title}
                        description={method.address}
                        right={<Icon name="arrow-up-right" size={18} />}
                        onPress={() => openContactMethod(method)}
                    />
                ))}
            </Card>
            <SectionCard title="Support may ask for">
                <DetailRow label="App version" value={VERSION_LABEL} />
                <DetailRow label="Account" value={user.email} />
                {claims?.role && <DetailRow label="Signed in as" value={ROLE_LABELS[claims.role]} />}
                {claims && <DetailRow label="Sign-in renews" value={formatTimestamp(claims.expiresAt)} />}
                <DetailRow label="Time zone" value={user.organization.timeZone.replaceAll('_', ' ')} />
            </SectionCard>
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    detailRow: { rowGap: 0 },
    detailValue: { flexShrink: 1 },
});
