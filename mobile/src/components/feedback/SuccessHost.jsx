import { useEffect } from 'react';
import { hideSuccess, showToast, useFeedbackStore } from '../../utils/feedback';
import { useAnimatedComponents } from '../animated/useAnimatedComponents';

const DURATION_MS = 2000;

function SuccessMessage({ title, message }) {
    const { SuccessAnimation, error } = useAnimatedComponents();

    useEffect(() => {
        const timer = SuccessAnimation && setTimeout(hideSuccess, DURATION_MS);
        return () => clearTimeout(timer);
    }, [SuccessAnimation]);

    useEffect(() => {
        if (error) {
            hideSuccess();
            showToast(title);
        }
    }, [error, title]);

    return SuccessAnimation ? <SuccessAnimation title={title} message={message} durationMs={DURATION_MS} /> : null;
}

export function SuccessHost() {
    const success = useFeedbackStore((state) => state.success);
    return success && <SuccessMessage key={success.id} title={success.title} message={success.message} />;
}
