import type { Prompt } from '@roamtab/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePromptAnswer } from '../../hooks/usePromptAnswer';
import { MAX_SHORT_LABEL_LENGTH, selectCompactOptions } from '../../services/compactOptions';
import { sizes, spacing, terminalSizes } from '../../theme';
import { Button } from '../shared/Button';
import { Sheet } from '../shared/Sheet';
import { AnswerButtons } from '../tabs/AnswerButtons';

/**
 * One row of answers above the keypad, and a sheet for those that do not fit. Key it by the prompt's
 * id, so that neither a press nor the open sheet carries over to the next prompt.
 */
export function AnswerBar({ tabId, prompt }: { tabId: string; prompt: Prompt }): ReactElement {
  const { t } = useTranslation('terminal');
  const { pendingIndex, isDisabled, answer } = usePromptAnswer(tabId, prompt.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { options, question } = prompt;
  const indexes = selectCompactOptions(options);
  return (
    <View style={styles.row}>
      {indexes.map(index => {
        const label = options[index]!;
        return (
          <Button
            key={index}
            isCompact
            label={label}
            variant={index === 0 ? 'filled' : 'outlined'}
            isBusy={pendingIndex === index}
            isDisabled={isDisabled}
            onPress={() => answer(index)}
            style={label.length > MAX_SHORT_LABEL_LENGTH ? styles.longOption : styles.shortOption}
          />
        );
      })}
      {indexes.length < options.length && (
        <Button
          isCompact
          label={t('answers.showAll', { count: options.length })}
          variant="outlined"
          tone="accent"
          onPress={() => setIsSheetOpen(true)}
          style={styles.shortOption}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        title={question || t('answers.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <AnswerButtons tabId={tabId} prompt={prompt} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 2 * terminalSizes.keyInset,
    paddingHorizontal: 2 * terminalSizes.keyInset,
    paddingVertical: spacing.xs,
  },
  shortOption: { flexGrow: 1, minWidth: sizes.row },
  longOption: { flex: 6 },
});
