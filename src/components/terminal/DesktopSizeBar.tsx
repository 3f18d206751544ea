import Monitor from 'lucide-react-native/icons/monitor';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showToast } from '../../store/toastStore';
import { maxFontScale, sizes, spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { Chip } from '../shared/Chip';
import { Icon } from '../shared/Icon';
import { Touchable } from '../shared/Touchable';

/** The agent does not reply to a resize: on success the screen narrows, which unmounts this bar. */
const FIT_TIMEOUT_MS = 2000;

interface DesktopSizeBarProps {
  isWrapToFit: boolean;
  /** False in a full-screen program, whose layout would not survive rewrapping. */
  canWrap: boolean;
  canFit: boolean;
  onWrapToggle(): void;
  onFit(): void;
}

/** Offers the two ways to read a grid that the desktop keeps wider than this phone. */
export function DesktopSizeBar({
  isWrapToFit,
  canWrap,
  canFit,
  onWrapToggle,
  onFit,
}: DesktopSizeBarProps): ReactElement {
  const { t } = useTranslation('terminal');
  const [isFitPending, setIsFitPending] = useState(false);
  useEffect(() => {
    if (isFitPending) {
      const timer = setTimeout(() => {
        setIsFitPending(false);
        showToast(t('size.held'));
      }, FIT_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isFitPending, t]);

  function requestFit(): void {
    setIsFitPending(true);
    onFit();
  }

  return (
    <View style={styles.bar}>
      <Icon glyph={Monitor} tone="textMuted" size={sizes.iconSmall} />
      <AppText
        variant="bodySmall"
        tone="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.compact}
        style={styles.label}
      >
        {t('size.desktop')}
      </AppText>
      {canWrap && (
        <Touchable
          role="switch"
          aria-checked={isWrapToFit}
          onPress={onWrapToggle}
          style={styles.action}
        >
          <Chip
            label={t('size.wrap')}
            tone={isWrapToFit ? 'accent' : 'text'}
            marker={isWrapToFit ? 'dot' : 'ring'}
          />
        </Touchable>
      )}
      <Touchable disabled={!canFit || isFitPending} onPress={requestFit} style={styles.action}>
        <Chip label={t('size.fit')} tone="text" marker="none" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  label: { flex: 1 },
  action: { height: sizes.touchTarget, justifyContent: 'center' },
});
