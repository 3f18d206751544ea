import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { setDraftText, useDraftStore } from '../../store/draftStore';
import {
  createThemedStyles,
  maxFontScale,
  opacities,
  radii,
  sizes,
  spacing,
  terminalSizes,
  typography,
  useTheme,
} from '../../theme';
import { IconButton } from '../shared/IconButton';
import { VERBATIM_INPUT_PROPS } from '../shared/TextField';
import { AttachImagesButton } from './AttachImagesButton';

interface ComposerProps {
  tabId: string;
  isDisabled: boolean;
  isCompact: boolean;
  isSending: boolean;
  onFocus(): void;
  onSend(): void;
}

/** Sends only on Send and never rewrites the text, so input methods and dictation work undisturbed. */
export function Composer({
  tabId,
  isDisabled,
  isCompact,
  isSending,
  onFocus,
  onSend,
}: ComposerProps): ReactElement {
  const { t } = useTranslation('terminal');
  const styles = useStyles();
  const { colors } = useTheme();
  const text = useDraftStore(drafts => drafts[tabId]?.text ?? '');
  return (
    <View style={styles.row}>
      <AttachImagesButton tabId={tabId} isDisabled={isDisabled} />
      <TextInput
        {...VERBATIM_INPUT_PROPS}
        multiline
        disableFullscreenUI
        aria-label={t('composer.label')}
        placeholder={t('composer.placeholder')}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={maxFontScale.compact}
        readOnly={isDisabled}
        value={text}
        onChangeText={newText => setDraftText(tabId, newText)}
        onFocus={onFocus}
        style={[styles.field, isCompact && styles.compactField, isDisabled && styles.disabledField]}
      />
      <IconButton
        icon={SendHorizontal}
        label={t('composer.send')}
        variant="filled"
        isBusy={isSending}
        isDisabled={isDisabled || text === ''}
        onPress={onSend}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xxs,
    minHeight: terminalSizes.composerRow,
    padding: spacing.xxs,
  },
  field: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.composerMinHeight,
    maxHeight: sizes.composerMaxHeight,
    marginVertical: spacing.xxs,
    paddingHorizontal: spacing.card,
    paddingVertical: (sizes.composerMinHeight - typography.body.lineHeight) / 2 - sizes.border,
    color: colors.text,
    backgroundColor: colors.input,
    borderColor: colors.divider,
    borderRadius: radii.xl,
    borderWidth: sizes.border,
  },
  compactField: { maxHeight: terminalSizes.compactComposerMaxHeight },
  disabledField: { opacity: opacities.disabled },
}));
