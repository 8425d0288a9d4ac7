import { REMINDER_LEAD_HOURS } from '@countersign/domain/people/userSchemas.js';
import { Linking, Platform } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProfileSetting } from '../../hooks/useProfileSetting';
import { usePushPermission } from '../../hooks/usePushChannel';
import { formatCount } from '../../utils/format';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ChipGroup } from '../ChipGroup';
import { Divider } from '../Divider';
import { OfflineHint } from '../OfflineHint';
import { SectionCard } from '../SectionCard';
import { SwitchRow } from '../SwitchRow';

const LEAD_TIME_OPTIONS = REMINDER_LEAD_HOURS.map((hours) => ({ value: hours, label: formatCount(hours, 'hour') }));

function PushPermissionHint() {
    const isBrowser = Platform.OS === 'web';
    const settingsName = isBrowser ? "your browser's site settings" : "your device's settings";
    return (
        <Banner
            tone="warning"
            icon="bell-off"
            title="Push is blocked on this device"
            message={`Allow notifications in ${settingsName}. Until then, you find them under the bell.`}
        >
            {!isBrowser && <Button variant="secondary" label="Open settings" onPress={() => Linking.openSettings()} />}
        </Banner>
    );
}

export function NotificationSettingsCard() {
    const [isPushEnabled, setIsPushEnabled] = useProfileSetting('pushEnabled');
    const [leadHours, setLeadHours] = useProfileSetting('reminderLeadHours');
    const permission = usePushPermission();
    const isOnline = useIsOnline();

    return (
        <SectionCard title="Notifications">
            <SwitchRow
                icon={isPushEnabled ? 'bell' : 'bell-off'}
                label="Push and email"
                description={isPushEnabled ? 'Tasks, approvals and events' : 'Off. The bell still collects them.'}
                value={isPushEnabled}
                onChange={setIsPushEnabled}
                disabled={!isOnline}
            />
            {permission === 'denied' && <PushPermissionHint />}
            <Divider />
            <ChipGroup
                label="Remind me before a deadline"
                options={LEAD_TIME_OPTIONS}
                value={leadHours}
                onChange={setLeadHours}
                disabled={!isOnline}
            />
            <OfflineHint action="change these settings" />
        </SectionCard>
    );
}
