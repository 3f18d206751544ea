import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../shared/Sheet';
import { DirectoryBrowser, type DirectoryBrowserProps } from './DirectoryBrowser';

interface DirectoryBrowserSheetProps extends DirectoryBrowserProps {
  isOpen: boolean;
  onClose(): void;
}

export function DirectoryBrowserSheet({
  isOpen,
  onClose,
  onChoose,
  ...browserProps
}: DirectoryBrowserSheetProps): ReactElement {
  const { t } = useTranslation('directories');
  return (
    <Sheet
      isOpen={isOpen}
      title={t('form.browse', { name: browserProps.computer.name })}
      isScrollable={false}
      onClose={onClose}
    >
      <DirectoryBrowser
        {...browserProps}
        onChoose={path => {
          onClose();
          onChoose(path);
        }}
      />
    </Sheet>
  );
}
