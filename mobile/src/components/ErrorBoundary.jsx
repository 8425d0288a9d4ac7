import { Component } from 'react';
import { ErrorState } from './ErrorState';

/** Replaces a subtree that threw during rendering with an ErrorState, and passes the error to `onError`. */
export class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    componentDidCatch(error) {
        this.props.onError?.(error);
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <ErrorState
                title="Something went wrong"
                message="Everything you saved is safe. Try again, and contact support if it keeps happening."
                onRetry={() => this.setState({ hasError: false })}
            />
        );
    }
}
