import Image from 'lucide-react-native/icons/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getErrorMessage } from '../../i18n/errorMessage';
import { useServices } from '../../services/services';
import type { Upload } from '../../services/upload/uploadQueue';
import { spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { IconButton } from '../shared/IconButton';
import { ProgressBar } from './ProgressBar';

/** More rows would cover the terminal. */
const MAX_VISIBLE_UPLOAD_COUNT = 2;

function UploadRow({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation(['terminal', 'common']);
  const { uploads } = useServices();
  const { id, fileName, percentage, status, error } = upload;
  const progressText =
    status === 'queued' ? t('upload.queued') : t('upload.progress', { percentage });
  return (
    <View>
      <View style={styles.row}>
        <Icon glyph={error ? TriangleAlert : Image} tone={error ? 'error' : 'accent'} />
        <View style={styles.texts}>
          <AppText variant="labelSmall" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
          <AppText
            role={error ? 'alert' : undefined}
            variant="bodySmall"
            tone={error ? 'error' : 'textMuted'}
          >
            {error ? getErrorMessage(error) : progressText}
          </AppText>
        </View>
        {error && (
          <IconButton
            icon={RotateCw}
            label={t('common:retry')}
            onPress={() => uploads.retryUpload(id)}
          />
        )}
        <IconButton
          icon={X}
          variant="plain"
          label={t('upload.cancel', { fileName })}
          onPress={() => uploads.removeUpload(id)}
        />
      </View>
      {!error && <ProgressBar label={fileName} percentage={percentage} />}
    </View>
  );
}

export function UploadList({ tabId }: { tabId: string }): ReactElement {
  const { t } = useTranslation('terminal');
  const tabUploads = useStore(useServices().uploads.store).uploads.filter(
    upload => upload.tabId === tabId,
  );
  const hiddenCount = tabUploads.length - MAX_VISIBLE_UPLOAD_COUNT;
  return (
    <>
      {tabUploads.slice(0, MAX_VISIBLE_UPLOAD_COUNT).map(upload => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="bodySmall" tone="textMuted" isCentered>
          {t('upload.more', { count: hiddenCount })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.card,
    paddingRight: spacing.xxs,
  },
  texts: { flex: 1, paddingHorizontal: spacing.card, paddingVertical: spacing.xs },
});
