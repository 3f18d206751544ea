import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import {
  MAX_FONT_SIZE,
  MIN_FONT_SIZE,
  updateSettings,
  useSettingsStore,
} from '../../store/settingsStore';
import { fonts, radii, sizes, spacing, terminalPalette } from '../../theme';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { IconButton } from '../shared/IconButton';
import { ListRow } from '../shared/ListRow';

const [, , GREEN, , BLUE] = terminalPalette.ansi;

export function FontSizeCard(): ReactElement {
  const { t } = useTranslation('settings');
  const fontSize = useSettingsStore(settings => settings.fontSize);
  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('fontSize.decrease')}
        isDisabled={fontSize <= MIN_FONT_SIZE}
        onPress={() => updateSettings({ fontSize: fontSize - 1 })}
      />
      <AppText aria-live="polite" variant="monospace">
        {fontSize}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('fontSize.increase')}
        isDisabled={fontSize >= MAX_FONT_SIZE}
        onPress={() => updateSettings({ fontSize: fontSize + 1 })}
      />
    </View>
  );
  // Like the terminal, the sample ignores the system's text scale.
  const lineProps = {
    allowFontScaling: false,
    numberOfLines: 1,
    style: [styles.line, { fontSize }],
  };
  return (
    <Card style={styles.card}>
      <ListRow icon={ALargeSmall} title={t('fontSize.title')} accessory={stepper} />
      <View
        accessible
        role="img"
        aria-label={t('fontSize.sample', { size: fontSize })}
        style={styles.sample}
      >
        <Text {...lineProps}>
          <Text style={{ color: BLUE }}>~/app</Text> $ npm test
        </Text>
        <Text {...lineProps}>
          <Text style={{ color: GREEN }}>✓</Text> 128 passed
        </Text>
      </View>
      <AppText variant="bodySmall" tone="textMuted" style={styles.hint}>
        {t('fontSize.hint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingTop: spacing.xxs },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -spacing.xs,
  },
  sample: {
    justifyContent: 'center',
    height: sizes.fontSample,
    paddingHorizontal: spacing.card,
    backgroundColor: terminalPalette.background,
    borderRadius: radii.md,
  },
  hint: { marginTop: spacing.sm },
  line: { color: terminalPalette.foreground, fontFamily: fonts.monospace },
});
