import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ColorSchemeContext } from '../../theme';

interface ErrorBoundaryProps {
  children: ReactNode;
  onError: () => void;
}

/** Replaces a tree that failed to render. Restarting mounts it again from storage. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    this.props.onError();
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <ColorSchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <Screen>
        <EmptyState
          icon="error"
          tone="error"
          title={t('account.crash.title')}
          message={t('account.crash.message')}
        >
          <Button icon="refresh" label={t('account.crash.restart')} onPress={onRestart} />
        </EmptyState>
      </Screen>
    </ColorSchemeContext>
  );
}
