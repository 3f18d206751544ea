import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../theme';
import type { IconGlyph } from '../shared/Icon';
import { ListRow } from '../shared/ListRow';
import { Touchable } from '../shared/Touchable';

interface SwitchRowProps {
  icon: IconGlyph;
  title: string;
  description: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, because the system's switch is smaller than a touch target. */
export function SwitchRow({
  isOn,
  isDisabled = false,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={isOn}
        disabled={isDisabled}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={colors.switchThumb}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      aria-checked={isOn}
      aria-disabled={isDisabled}
      onPress={() => !isDisabled && onChange(!isOn)}
    >
      <ListRow {...rowProps} accessory={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
