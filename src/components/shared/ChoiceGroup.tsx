import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChoiceGroupProps<Value> {
  label: string;
  choices: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Radio buttons in the shape of pills. */
export function ChoiceGroup<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <AppText variant="caption" tone="textSecondary">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map(choice => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={String(choice.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
              style={styles.target}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <AppText
                  variant="labelSmall"
                  tone={isSelected ? 'onPrimary' : 'text'}
                  numberOfLines={1}
                >
                  {choice.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    maxWidth: sizes.choiceMaxWidth,
    paddingVertical: spacing.xs,
  },
  pill: {
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
  },
  selectedPill: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
