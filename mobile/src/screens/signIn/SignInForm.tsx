import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import type { RejectionCode } from '../../state/sessionStore';
import { describeError } from '../common/describeError';
import { useTextFieldProps } from '../common/useTextFieldProps';

function buildLoginSchema(t: TFunction) {
  return z.object({
    email: z.string().trim().min(1, t('account.signIn.emailRequired')),
    password: z.string().min(1, t('account.signIn.passwordRequired')),
    keep_signed_in: z.boolean(),
  });
}

export function SignInForm({ rejectionCode }: { rejectionCode?: RejectionCode }) {
  const { t } = useTranslation();
  const signIn = useAction(useApp().sessionStore.signIn);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(buildLoginSchema(t)),
    defaultValues: { email: '', password: '', keep_signed_in: true },
  });
  const emailProps = useTextFieldProps(control, 'email');
  const passwordProps = useTextFieldProps(control, 'password');
  const { field: keepSignedIn } = useController({ control, name: 'keep_signed_in' });
  const submitForm = () => void handleSubmit(signIn.startAction)();

  return (
    <>
      <Text role="heading" variant="heading">
        {t('account.signIn.title')}
      </Text>
      {rejectionCode && !formState.isSubmitted && (
        <Notice tone="warning" title={t(`errors.${rejectionCode}`)} />
      )}
      <TextField
        {...emailProps}
        label={t('account.signIn.email')}
        placeholder={t('account.signIn.emailPlaceholder')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        {...passwordProps}
        label={t('account.signIn.password')}
        placeholder={t('account.signIn.passwordPlaceholder')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <SwitchRow
        label={t('account.signIn.keepSignedIn')}
        hint={t('account.signIn.keepSignedInHint')}
        value={keepSignedIn.value}
        onChange={keepSignedIn.onChange}
      />
      {signIn.error !== undefined && <Notice tone="error" title={describeError(t, signIn.error)} />}
      <Button label={t('account.signIn.title')} isBusy={signIn.isRunning} onPress={submitForm} />
    </>
  );
}
