import type { Prompt } from '@roamtab/protocol';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePromptAnswer } from '../../hooks/usePromptAnswer';
import { sizes, spacing } from '../../theme';
import { Button } from '../shared/Button';

/** Options share a row if their labels have at most this many characters in all. */
const MAX_ROW_LENGTH = 24;

interface AnswerButtonsProps {
  tabId: string;
  prompt: Prompt;
  /** Sets the options in one scrolling row, for the space above the keypad. */
  isCompact?: boolean;
}

export function AnswerButtons({
  tabId,
  prompt,
  isCompact = false,
}: AnswerButtonsProps): ReactElement {
  const { pendingIndex, isDisabled, answer } = usePromptAnswer(tabId, prompt.id);
  const isRow = prompt.options.join('').length <= MAX_ROW_LENGTH;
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
      style={[styles.button, isCompact && styles.compactButton]}
    />
  ));
  return isCompact ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.compactRow}
    >
      {buttons}
    </ScrollView>
  ) : (
    <View style={[styles.stack, isRow && styles.row]}>{buttons}</View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
  compactRow: { flexGrow: 1, gap: spacing.sm },
  button: { flexGrow: 1 },
  compactButton: { maxWidth: sizes.choiceMaxWidth },
});
