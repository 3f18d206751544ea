import { type ReactElement, useState } from 'react';
import { getErrorMessage } from '../../i18n/errorMessage';
import { ConfirmationSheet, type ConfirmationSheetProps } from './ConfirmationSheet';

interface DestructiveActionSheetProps extends Pick<
  ConfirmationSheetProps,
  'isOpen' | 'title' | 'message' | 'confirmLabel' | 'onClose'
> {
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(): Promise<unknown> | undefined;
}

export function DestructiveActionSheet({
  onConfirm,
  onClose,
  ...sheetProps
}: DestructiveActionSheetProps): ReactElement {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string>();

  function handleClose(): void {
    setError(undefined);
    onClose();
  }

  async function handleConfirm(): Promise<void> {
    setIsBusy(true);
    setError(undefined);
    try {
      await onConfirm();
      handleClose();
    } catch (failure) {
      setError(getErrorMessage(failure));
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      isDestructive
      isBusy={isBusy}
      error={error}
      onConfirm={handleConfirm}
      onClose={handleClose}
    />
  );
}
