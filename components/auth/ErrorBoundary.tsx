import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import type { CrashReporter } from '@/lib/adapters/crashReporter';
import { reportError } from '@/lib/crashes/reportError';

import { MessageScreen } from './MessageScreen';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** The session's stores live outside React, so syncing continues and no draft is lost. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(this.props.crashReporter, error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={<Icon name="alert-circle" size={44} />}
      title={t('auth.crash.title')}
      message={t('auth.crash.message')}
      footer={<Button label={t('auth.crash.restart')} onPress={onRestart} />}
    />
  );
}
