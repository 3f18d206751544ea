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
import { maxFontScale, spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { IconButton } from '../shared/IconButton';
import { ProgressBar } from './ProgressBar';

/** More rows would cover the terminal. */
const MAX_VISIBLE_UPLOAD_COUNT = 2;

/** The file itself causes these errors, so a retry would fail too. */
const PERMANENT_ERROR_CODES = ['upload_too_large', 'upload_unsupported_type'];

interface UploadRowProps {
  upload: Upload;
  /** The count of uploads after this one that have no row. */
  hiddenCount: number;
}

function UploadRow({ upload, hiddenCount }: UploadRowProps): ReactElement {
  const { t } = useTranslation(['terminal', 'common']);
  const { uploads } = useServices();
  const { id, fileName, percentage, status, error } = upload;
  const progressText =
    status === 'queued' ? t('upload.queued') : t('upload.progress', { percentage });
  // The row outlasts the outage, after which "Not connected" would be false.
  const errorText =
    error && (error.code === 'not_connected' ? t('upload.interrupted') : getErrorMessage(error));
  const textProps = { maxFontSizeMultiplier: maxFontScale.compact };
  return (
    <View style={styles.row}>
      <Icon glyph={error ? TriangleAlert : Image} tone={error ? 'error' : 'accent'} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText
            variant="labelSmall"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.fileName}
            {...textProps}
          >
            {fileName}
          </AppText>
          {hiddenCount > 0 && (
            <AppText variant="labelSmall" tone="textMuted" {...textProps}>
              {t('upload.more', { count: hiddenCount })}
            </AppText>
          )}
        </View>
        <AppText
          role={error ? 'alert' : undefined}
          variant="bodySmall"
          tone={error ? 'error' : 'textMuted'}
          {...textProps}
        >
          {errorText ?? progressText}
        </AppText>
        {!error && <ProgressBar label={fileName} percentage={percentage} />}
      </View>
      {error && !PERMANENT_ERROR_CODES.includes(error.code) && (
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
  );
}

export function UploadList({ tabId }: { tabId: string }): ReactElement {
  const tabUploads = useStore(useServices().uploads.store).uploads.filter(
    upload => upload.tabId === tabId,
  );
  const visibleUploads = tabUploads.slice(0, MAX_VISIBLE_UPLOAD_COUNT);
  const hiddenCount = tabUploads.length - visibleUploads.length;
  return (
    <>
      {visibleUploads.map(upload => (
        <UploadRow
          key={upload.id}
          upload={upload}
          hiddenCount={upload === visibleUploads.at(-1) ? hiddenCount : 0}
        />
      ))}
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
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  fileName: { flexShrink: 1 },
});
