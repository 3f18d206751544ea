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

interface AnswerRowProps {
  tabId: string;
  prompt: Prompt;
  onShowAll(): void;
}

function AnswerRow({ tabId, prompt, onShowAll }: AnswerRowProps): ReactElement {
  const { t } = useTranslation('terminal');
  const { pendingIndex, isDisabled, sendAnswer } = usePromptAnswer(tabId, prompt.id);
  const { options } = prompt;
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
            onPress={() => sendAnswer(index)}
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
          onPress={onShowAll}
          style={styles.shortOption}
        />
      )}
    </View>
  );
}

interface AnswerBarProps {
  tabId: string;
  /** Null if there is nothing to answer. */
  prompt: Prompt | null;
}

/**
 * One row of answers above the keypad, and a sheet for those that do not fit. Neither a press nor
 * the open sheet carries over to the next prompt.
 */
export function AnswerBar({ tabId, prompt }: AnswerBarProps): ReactElement {
  const { t } = useTranslation('terminal');
  const [sheetPromptId, setSheetPromptId] = useState<string>();
  return (
    <>
      {prompt && prompt.options.length > 0 && (
        <AnswerRow
          key={prompt.id}
          tabId={tabId}
          prompt={prompt}
          onShowAll={() => setSheetPromptId(prompt.id)}
        />
      )}
      <Sheet
        isOpen={prompt !== null && prompt.id === sheetPromptId}
        title={prompt?.question || t('answers.title')}
        onClose={() => setSheetPromptId(undefined)}
      >
        {prompt && <AnswerButtons tabId={tabId} prompt={prompt} />}
      </Sheet>
    </>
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
