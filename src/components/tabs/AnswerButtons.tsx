import type { Prompt } from '@roamtab/protocol';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePromptAnswer } from '../../hooks/usePromptAnswer';
import { sizes, spacing } from '../../theme';
import { Button } from '../shared/Button';

/** On a card, options share a row if their labels have at most this many characters in all. */
const MAX_ROW_LENGTH = 24;
/** Up to this many compact options shrink to fit, so that "No" is never out of view. More scroll. */
const MAX_FITTED_OPTION_COUNT = 3;
/** A label of up to this many characters, such as "Yes", keeps its width while the others shrink. */
const MAX_UNSHRINKABLE_LENGTH = 6;

interface AnswerButtonsProps {
  tabId: string;
  prompt: Prompt;
  /** Sets the options in one row, for the space above the keypad. The terminal shows them in full. */
  isCompact?: boolean;
}

export function AnswerButtons({
  tabId,
  prompt,
  isCompact = false,
}: AnswerButtonsProps): ReactElement {
  const { pendingIndex, isDisabled, answer } = usePromptAnswer(tabId, prompt.id);
  const isScrolling = isCompact && prompt.options.length > MAX_FITTED_OPTION_COUNT;
  // The prompt's id is in the key, so a press that began on one prompt cannot end on the next.
  const buttons = prompt.options.map((label, index) => (
    <Button
      key={`${prompt.id}/${index}`}
      label={label}
      variant={index === 0 ? 'filled' : 'outlined'}
      isBusy={pendingIndex === index}
      isDisabled={isDisabled}
      isSingleLine={isCompact}
      onPress={() => answer(index)}
      style={[
        styles.button,
        label.length > MAX_UNSHRINKABLE_LENGTH && styles.shrinkable,
        isScrolling && styles.scrollingButton,
      ]}
    />
  ));

  if (isScrolling) {
    return (
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.scrollingRow}
      >
        {buttons}
      </ScrollView>
    );
  }
  const isRow = isCompact || prompt.options.join('').length <= MAX_ROW_LENGTH;
  return (
    <View style={[styles.stack, isRow && styles.row, isRow && !isCompact && styles.wrapping]}>
      {buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollingRow: { flexGrow: 1, gap: spacing.sm },
  button: { flexGrow: 1 },
  shrinkable: { flexShrink: 1 },
  scrollingButton: { maxWidth: sizes.choiceMaxWidth },
});
