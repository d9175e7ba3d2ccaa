import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';

interface ClosingConfirmationProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called once the sheet is hidden, because saving removes the screen that presents it. */
  onConfirmed: () => void;
}

export function ClosingConfirmation({ isVisible, onClose, onConfirmed }: ClosingConfirmationProps) {
  const { t } = useTranslation();
  const isConfirmed = useRef(false);
  return (
    <ConfirmationSheet
      isVisible={isVisible}
      icon="lock"
      title={t('caseForm.closing.title')}
      message={t('caseForm.closing.message')}
      confirmLabel={t('caseForm.closing.confirm')}
      onClose={onClose}
      onConfirm={() => {
        isConfirmed.current = true;
        onClose();
      }}
      onHidden={() => {
        if (isConfirmed.current) onConfirmed();
        isConfirmed.current = false;
      }}
    />
  );
}
