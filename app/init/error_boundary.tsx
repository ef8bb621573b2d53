import {Component, type PropsWithChildren} from 'react';

import {ErrorState} from '@components/error_state';
import {logError} from '@utils/logger';

export class ErrorBoundary extends Component<PropsWithChildren> {
    state = {hasError: false};

    static getDerivedStateFromError() {
        return {hasError: true};
    }

    componentDidCatch(error: Error) {
        logError('rendering failed', error);
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <ErrorState
                error={{code: 'internal_error'}}
                onRetry={() => this.setState({hasError: false})}
            />
        );
    }
}
