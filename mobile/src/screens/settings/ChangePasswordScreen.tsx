import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildPasswordSchema, type PasswordValues } from './passwordSchema';
import { Button } from '../../components/Button';
import { FormLayout } from '../../components/FormLayout';
import { StackHeader } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { CrmError, isUnconfirmedFailure } from '../../services/api/CrmError';
import { OfflineBanner } from '../common/OfflineBanner';
import { RequestErrorNotice } from '../common/RequestErrorNotice';
import { useTextFieldProps } from '../common/useTextFieldProps';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { api } = useSession();
  const isOnline = useIsOnline();
  const [mayBeChanged, setMayBeChanged] = useState(false);
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(buildPasswordSchema(t)),
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
  });
  const currentPasswordProps = useTextFieldProps(control, 'currentPassword');
  const newPasswordProps = useTextFieldProps(control, 'newPassword');
  const confirmationProps = useTextFieldProps(control, 'confirmation');

  const savePassword = useAction(async ({ currentPassword, newPassword }: PasswordValues) => {
    try {
      await api.changePassword({ current_password: currentPassword, new_password: newPassword });
    } catch (error) {
      if (isUnconfirmedFailure(error)) setMayBeChanged(true);
      if (!(error instanceof CrmError) || !error.details.fields?.current_password) throw error;
      const message = mayBeChanged
        ? t('account.password.mayBeChanged')
        : t('account.password.currentIncorrect');
      setError('currentPassword', { message }, { shouldFocus: true });
      return;
    }
    showToast({ message: t('account.password.changed') });
    if (navigation.isFocused()) navigation.goBack();
  });
  const submitForm = () => void handleSubmit(savePassword.startAction)();

  return (
    <Screen>
      <StackHeader title={t('account.password.title')} />
      <OfflineBanner />
      <FormLayout
        footer={
          <>
            {savePassword.error !== undefined && (
              <RequestErrorNotice
                title={t('common.saveFailed')}
                error={savePassword.error}
                onRetry={submitForm}
              />
            )}
            <Button
              label={t('account.password.save')}
              isBusy={savePassword.isRunning}
              disabled={!isOnline}
              onPress={submitForm}
            />
          </>
        }
      >
        <PasswordField
          {...currentPasswordProps}
          label={t('account.password.current')}
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <PasswordField
          {...newPasswordProps}
          label={t('account.password.new')}
          hint={t('account.password.newHint')}
          autoComplete="new-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('confirmation')}
        />
        <PasswordField
          {...confirmationProps}
          label={t('account.password.confirmation')}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        <Notice tone="neutral" title={t('account.password.otherPhones')} />
      </FormLayout>
    </Screen>
  );
}
