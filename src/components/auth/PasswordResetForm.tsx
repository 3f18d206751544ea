import { zResetConfirmRequest, zResetRequest } from '@roamtab/protocol';
import { FormikProvider } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmPasswordReset, useRequestPasswordReset } from '../../api/auth';
import { useRequestForm } from '../../hooks/useRequestForm';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { FormField } from '../shared/FormField';
import { InlineError } from '../shared/InlineError';
import { EmailField, normalizeEmail, PasswordField } from './fields';

function EmailStep({
  initialEmail,
  onSent,
}: {
  initialEmail: string;
  onSent(email: string): void;
}): ReactElement {
  const { t } = useTranslation('auth');
  const { mutateAsync: requestReset } = useRequestPasswordReset();
  const { formik, error, submitForm } = useRequestForm({
    schema: zResetRequest,
    initialValues: { email: initialEmail },
    normalizeValues: ({ email }) => ({ email: normalizeEmail(email) }),
    sendRequest: request => requestReset(request).then(() => onSent(request.email)),
  });
  return (
    <FormikProvider value={formik}>
      <AppText tone="textMuted">{t('reset.message')}</AppText>
      <EmailField returnKeyType="send" onSubmitEditing={submitForm} />
      <InlineError message={error} />
      <Button label={t('reset.send')} isBusy={formik.isSubmitting} onPress={submitForm} />
    </FormikProvider>
  );
}

function CodeStep({ email, onRestart }: { email: string; onRestart(): void }): ReactElement {
  const { t } = useTranslation('auth');
  const { mutateAsync: confirmReset } = useConfirmPasswordReset();
  const { formik, error, submitForm } = useRequestForm({
    schema: zResetConfirmRequest,
    initialValues: { code: '', password: '' },
    normalizeValues: ({ code, password }) => ({
      email,
      code: code.normalize('NFKC').replace(/[\s-]/g, ''),
      password,
    }),
    sendRequest: request => confirmReset(request),
  });
  return (
    <FormikProvider value={formik}>
      <AppText tone="textMuted">{t('reset.sent', { email })}</AppText>
      <FormField
        name="code"
        label={t('reset.code')}
        isMonospace
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField label={t('newPassword')} isNew onSubmitEditing={submitForm} />
      <InlineError message={error} />
      <Button label={t('reset.submit')} isBusy={formik.isSubmitting} onPress={submitForm} />
      <Button variant="outlined" label={t('reset.resend')} onPress={onRestart} />
    </FormikProvider>
  );
}

export function PasswordResetForm({ initialEmail }: { initialEmail: string }): ReactElement {
  const [{ email, isSent }, setStep] = useState({ email: initialEmail, isSent: false });
  return isSent ? (
    <CodeStep email={email} onRestart={() => setStep({ email, isSent: false })} />
  ) : (
    <EmailStep
      initialEmail={email}
      onSent={sentEmail => setStep({ email: sentEmail, isSent: true })}
    />
  );
}
