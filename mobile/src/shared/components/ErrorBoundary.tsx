import {Component, type ReactNode} from 'react';
import {i18n} from '../i18n';
import {StatusView} from './StatusView';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <StatusView
        icon="alert-circle-outline"
        title={i18n.t('common.crashTitle')}
        message={i18n.t('common.crashMessage')}
        action={{
          label: i18n.t('common.retry'),
          onPress: () => this.setState({hasError: false}),
        }}
      />
    ) : (
      this.props.children
    );
  }
}
