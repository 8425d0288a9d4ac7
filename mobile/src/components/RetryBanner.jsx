import { StyleSheet } from 'react-native';

import { isRetryableError } from '../api/ApiError';
import { useIsOnline } from '../hooks/useIsOnline';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';

/** Shows a retryable error of `mutation`. Unless `onRetry` is given, Retry repeats the failed request. */
export function RetryBanner({ mutation, onRetry = () => mutation.mutate(mutation.variables) }) {
    const isOnline = useIsOnline();
    if (!isRetryableError(mutation.error)) {
        return null;
    }
    return (
        <ErrorBanner message={mutation.error.message} style={styles.banner}>
            <Button
                variant="text"
                icon="refresh-cw"
                label="Retry"
                disabled={!isOnline}
                onPress={onRetry}
                style={styles.button}
            />
        </ErrorBanner>
    );
}

const styles = StyleSheet.create({
    banner: { gap: 0, paddingBottom: 0 },
    button: { alignSelf: 'flex-end' },
});
