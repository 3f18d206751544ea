import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextSender } from '../../hooks/terminal/useTextSender';
import { ConfirmationSheet } from '../shared/ConfirmationSheet';

export function InputConfirmationSheet({ sender }: { sender: TextSender }): ReactElement {
  const { t } = useTranslation('terminal');
  const warning = sender.confirmation?.warning;
  const reason = warning?.reason ?? 'multiline';
  const kilobyteCount = warning?.reason === 'large' ? warning.kilobyteCount : 0;
  return (
    <ConfirmationSheet
      isOpen={warning !== undefined}
      title={t(`confirmation.${reason}.title`, { size: kilobyteCount })}
      message={t(`confirmation.${reason}.message`)}
      confirmLabel={t(`confirmation.${reason}.confirm`)}
      onConfirm={() => sender.confirmation?.confirmSend()}
      onClose={sender.dismissConfirmation}
    />
  );
}
