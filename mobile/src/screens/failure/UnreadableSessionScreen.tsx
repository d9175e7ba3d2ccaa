import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useApp } from '../../hooks/useApp';

/** A storage error at launch is usually temporary, so the user decides whether to sign in again. */
export function UnreadableSessionScreen() {
  const { t } = useTranslation();
  const { sessionStore } = useApp();
  return (
    <Screen>
      <EmptyState
        icon="lock"
        tone="warning"
        title={t('account.unreadable.title')}
        message={t('account.unreadable.message')}
      >
        <Button
          icon="refresh"
          label={t('common.retry')}
          onPress={() => void sessionStore.restoreSession()}
        />
        <TextButton
          label={t('account.unreadable.signInAgain')}
          onPress={() => void sessionStore.signOut()}
        />
      </EmptyState>
    </Screen>
  );
}
