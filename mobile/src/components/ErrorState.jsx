import { EmptyState } from './EmptyState';

export function ErrorState({ title = 'This could not be loaded', message, onRetry, compact }) {
    const retryAction = onRetry && { label: 'Retry', icon: 'refresh-cw', variant: 'secondary', onPress: onRetry };
    return (
        <EmptyState
            icon="alert-triangle"
            tone="danger"
            title={title}
            hint={message}
            action={retryAction}
            compact={compact}
        />
    );
}
