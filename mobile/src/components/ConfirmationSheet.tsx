import { useTranslation } from 'react-i18next';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Text } from './Text';

interface ConfirmationSheetProps extends Omit<BottomSheetProps, 'footer' | 'headerAction'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  isBusy,
  isConfirmDisabled,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  const buttons = (
    <ButtonRow>
      <Button
        variant="outline"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetProps.onClose}
      />
      <Button
        label={confirmLabel}
        isBusy={isBusy}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
  return (
    <BottomSheet {...sheetProps} footer={buttons}>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      {children}
    </BottomSheet>
  );
}
