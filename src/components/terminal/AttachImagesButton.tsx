import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../hooks/showErrorToast';
import { useServices } from '../../services/services';
import { ConfirmationSheet } from '../shared/ConfirmationSheet';
import { IconButton } from '../shared/IconButton';

interface AttachImagesButtonProps {
  tabId: string;
  isDisabled: boolean;
}

export function AttachImagesButton({ tabId, isDisabled }: AttachImagesButtonProps): ReactElement {
  const { t } = useTranslation(['terminal', 'common']);
  const { device, uploads } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  async function pickImages(): Promise<void> {
    setIsPicking(true);
    try {
      const result = await device.imagePicker.pickImages();
      setIsDenied(result.status === 'denied');
      if (result.status === 'picked') {
        uploads.addImages(tabId, result.images);
      }
    } catch (error) {
      showErrorToast(error);
    }
    setIsPicking(false);
  }

  function openSettings(): void {
    setIsDenied(false);
    device.systemLinks.openSettings().catch(showErrorToast);
  }

  return (
    <>
      <IconButton
        icon={ImagePlus}
        label={t('composer.attach')}
        isBusy={isPicking}
        isDisabled={isDisabled}
        onPress={() => void pickImages()}
      />
      <ConfirmationSheet
        isOpen={isDenied}
        title={t('photoAccess.title')}
        message={t('photoAccess.message')}
        confirmLabel={t('common:openSettings')}
        onConfirm={openSettings}
        onClose={() => setIsDenied(false)}
      />
    </>
  );
}
