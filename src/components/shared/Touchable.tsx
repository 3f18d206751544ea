import { createContext, type ReactElement, useContext } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacities } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Defaults to true while the control is disabled and not busy. */
  isDimmed?: boolean;
}

/** While true, the controls of a subtree ignore presses, including one already under way. */
export const PressSuppression = createContext(false);

/** The base of every control: a button that dims while it is pressed or disabled. */
export function Touchable({
  style,
  isDimmed,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isSuppressed = useContext(PressSuppression);
  const isUnavailable = pressableProps.disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={isSuppressed ? undefined : onPress}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        (isDimmed ?? isUnavailable) && { opacity: opacities.disabled },
      ]}
    />
  );
}
