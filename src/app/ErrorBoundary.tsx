import i18next from 'i18next';
import { Component, type ReactNode } from 'react';
import { CenteredPage } from '../components/layout/CenteredPage';
import { ErrorState } from '../components/shared/ErrorState';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Called before `children` mount again. */
  onRetry?(): void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  private readonly handleRetry = (): void => {
    this.props.onRetry?.();
    this.setState({ hasCrashed: false });
  };

  render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <CenteredPage>
        <ErrorState
          title={i18next.t('crash.title')}
          message={i18next.t('crash.message')}
          onRetry={this.handleRetry}
        />
      </CenteredPage>
    );
  }
}
