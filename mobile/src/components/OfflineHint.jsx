import { useIsOnline } from '../hooks/useIsOnline';
import { Text } from './Text';

/** While offline, says why the adjacent button is disabled. `action` completes "Connect to …". */
export function OfflineHint({ action, color }) {
    const isOnline = useIsOnline();
    return isOnline ? null : (
        <Text variant="caption" align="center" color={color}>
            {`You're offline. Connect to ${action}.`}
        </Text>
    );
}
