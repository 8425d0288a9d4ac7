import { useMutation } from '@tanstack/react-query';
import { shareReport } from '../../api/stats';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { Text } from '../Text';

/** Offers the report of `range` in the share sheet on a phone, and as a download in the browser. */
export function ReportButton({ range }) {
    const isOnline = useIsOnline();
    const { mutate, isPending, error } = useMutation({ mutationFn: shareReport });

    return (
        <>
            {error && <ErrorBanner title="The report was not exported" message={error.message} />}
            <Button
                label="Export CSV report"
                icon="download"
                loading={isPending}
                disabled={!isOnline}
                onPress={() => mutate(range)}
            />
            {!isOnline && (
                <Text variant="caption" align="center">
                    Exporting needs a connection.
                </Text>
            )}
        </>
    );
}
