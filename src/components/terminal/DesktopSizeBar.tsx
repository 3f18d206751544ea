import { useMutation } from '@tanstack/react-query';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showErrorToast } from '../../hooks/showErrorToast';
import { maxFontScale, sizes, spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { Chip } from '../shared/Chip';
import { Icon } from '../shared/Icon';
import { Touchable } from '../shared/Touchable';

interface DesktopSizeBarProps {
  isWrapToFit: boolean;
  /** False in a full-screen program, whose layout would not survive rewrapping. */
  canWrap: boolean;
  canFit: boolean;
  onWrapToggle(): void;
  onFit(): Promise<void>;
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
  const fitRequest = useMutation({ mutationFn: onFit, onError: error => showErrorToast(error) });
  return (
    <View style={styles.bar}>
      <Icon glyph={Monitor} tone="textMuted" size={sizes.iconSmall} />
      <AppText
        variant="labelSmall"
        tone="textMuted"
        numberOfLines={2}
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
      <Touchable
        disabled={!canFit || fitRequest.isPending}
        onPress={() => fitRequest.mutate()}
        style={styles.action}
      >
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
