import { Component, type ReactNode } from 'react';

import type { ErrorReporter } from '@/lib/services/platform';

import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryProps {
  errorReporter: ErrorReporter;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.errorReporter.report(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Your saved points and certificates are safe on this phone."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
