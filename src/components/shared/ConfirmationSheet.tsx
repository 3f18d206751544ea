import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { Sheet, type SheetProps } from './Sheet';

export interface ConfirmationSheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isBusy,
  error,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <InlineError message={error} />
      <AppText>{message}</AppText>
      <View style={{ gap: spacing.sm }}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'filled'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('cancel')}
          variant="outlined"
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}
