import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkTheme, radii, spacing, terminalPalette, ThemeOverride } from '../../theme';
import { AppText } from './AppText';

interface CodeBlockProps {
  text: ReactNode;
  accessory?: ReactNode;
}

/** Terminal text, in the terminal's colours in both themes. */
export function CodeBlock({ text, accessory }: CodeBlockProps): ReactElement {
  return (
    <ThemeOverride value={darkTheme}>
      <View style={styles.block}>
        <AppText
          variant="monospaceSmall"
          style={[styles.text, accessory !== undefined && styles.besideAccessory]}
        >
          {text}
        </AppText>
        {accessory}
      </View>
    </ThemeOverride>
  );
}

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: terminalPalette.background,
    borderRadius: radii.md,
  },
  text: { flex: 1, padding: spacing.card, color: terminalPalette.foreground },
  besideAccessory: { paddingRight: 0 },
});
