import { Component, type ReactNode } from 'react';
import { useLocale } from '../../locales/LocaleProvider';
import { FailureScreen } from './FailureScreen';

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useLocale();
  return (
    <FailureScreen
      title={t('recovery.crash.title')}
      message={t('recovery.crash.message')}
      onRetry={onRetry}
    />
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
