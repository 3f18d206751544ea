import type { Prompt } from '@roamtab/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePromptAnswer } from '../../hooks/usePromptAnswer';
import { spacing } from '../../theme';
import { Button } from '../shared/Button';

/** Options share a row if their labels have at most this many characters in all. */
const MAX_ROW_LENGTH = 24;

/** Every option of `prompt`, with its whole label. */
export function AnswerButtons({ tabId, prompt }: { tabId: string; prompt: Prompt }): ReactElement {
  const { pendingIndex, isDisabled, sendAnswer } = usePromptAnswer(tabId, prompt.id);
  const isRow = prompt.options.join('').length <= MAX_ROW_LENGTH;
  return (
    <View style={[styles.stack, isRow && styles.row]}>
      {prompt.options.map((label, index) => (
        <Button
          // The prompt's id is in the key, so a press that began on one prompt cannot end on the next.
          key={`${prompt.id}/${index}`}
          label={label}
          variant={index === 0 ? 'filled' : 'outlined'}
          isBusy={pendingIndex === index}
          isDisabled={isDisabled}
          onPress={() => sendAnswer(index)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
