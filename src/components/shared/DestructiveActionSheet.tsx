import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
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
  const { mutate, reset, isPending, error } = useMutation({ mutationFn: async () => onConfirm() });

  function handleClose(): void {
    // Detaches a pending request, whose result would otherwise reach the sheet's next subject.
    reset();
    onClose();
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      isDestructive
      isBusy={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate(undefined, { onSuccess: handleClose })}
      onClose={handleClose}
    />
  );
}
