import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { useApp } from '../../hooks/useApp';
import { useUnsentItemCount } from '../../hooks/useUnsentItemCount';

export function SignOutButton() {
  const { t } = useTranslation();
  const { sessionStore } = useApp();
  const unsentItemCount = useUnsentItemCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const isConfirmed = useRef(false);
  return (
    <>
      <Button
        variant="outline"
        icon="logout"
        label={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        icon="logout"
        tone="primary"
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        onConfirm={() => {
          isConfirmed.current = true;
          setIsConfirming(false);
        }}
        onClose={() => setIsConfirming(false)}
        // Signing out unmounts the sheet, and iOS can leave a modal on screen if it is still open.
        onHidden={() => {
          if (isConfirmed.current) void sessionStore.signOut();
        }}
      >
        {unsentItemCount > 0 && (
          <Notice
            tone="warning"
            icon="cloud-upload"
            title={t('account.signOut.unsentTitle')}
            message={t('account.signOut.unsentMessage')}
          />
        )}
      </ConfirmationSheet>
    </>
  );
}
