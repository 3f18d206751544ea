import { zLoginRequest, zSignupRequest } from '@roamtab/protocol';
import { FormikProvider } from 'formik';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { type Credentials, useSignIn, useSignUp } from '../../api/auth';
import { useRequestForm } from '../../hooks/useRequestForm';
import { Button } from '../shared/Button';
import { InlineError } from '../shared/InlineError';
import { EmailField, normalizeEmail, PasswordField } from './fields';

interface CredentialsFormProps {
  mode: 'signIn' | 'signUp';
  initialEmail: string;
  onEmailChange(email: string): void;
}

export function CredentialsForm({
  mode,
  initialEmail,
  onEmailChange,
}: CredentialsFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const mutations = { signIn: useSignIn(), signUp: useSignUp() };
  const passwordInput = useRef<TextInput>(null);
  const { formik, error, submitForm } = useRequestForm<Credentials, Credentials>({
    schema: mode === 'signUp' ? zSignupRequest : zLoginRequest,
    initialValues: { email: initialEmail, password: '' },
    normalizeValues: ({ email, password }) => ({ email: normalizeEmail(email), password }),
    sendRequest: credentials => mutations[mode].mutateAsync(credentials),
  });
  const { email } = formik.values;
  useEffect(() => onEmailChange(email), [email, onEmailChange]);
  return (
    <FormikProvider value={formik}>
      <EmailField returnKeyType="next" onSubmitEditing={() => passwordInput.current?.focus()} />
      <PasswordField
        ref={passwordInput}
        label={t('password')}
        isNew={mode === 'signUp'}
        onSubmitEditing={submitForm}
      />
      <InlineError message={error} />
      <Button label={t(`${mode}.submit`)} isBusy={formik.isSubmitting} onPress={submitForm} />
    </FormikProvider>
  );
}
