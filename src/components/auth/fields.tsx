import { zSignupRequest } from '@roamtab/protocol';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { FormField } from '../shared/FormField';
import { IconButton } from '../shared/IconButton';

/** Folds the full-width characters that Chinese keyboards type, and drops surrounding spaces. */
export function normalizeEmail(email: string): string {
  return email.normalize('NFKC').replaceAll('。', '.').trim();
}

interface EmailFieldProps {
  returnKeyType: 'next' | 'send';
  onSubmitEditing(): void;
}

export function EmailField(props: EmailFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  // Password managers pair a password with a field of the type `username`, not `emailAddress`.
  return (
    <FormField
      name="email"
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      submitBehavior="submit"
      {...props}
    />
  );
}

interface PasswordFieldProps {
  label: string;
  isNew: boolean;
  onSubmitEditing(): void;
  ref?: Ref<TextInput>;
}

export function PasswordField({ isNew, ...fieldProps }: PasswordFieldProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      {...fieldProps}
      name="password"
      hint={
        isNew ? t('passwordHint', { length: zSignupRequest.shape.password.minLength }) : undefined
      }
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isVisible}
      returnKeyType="go"
      accessory={
        <IconButton
          variant="plain"
          tone="textMuted"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'common:hidePassword' : 'common:showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
