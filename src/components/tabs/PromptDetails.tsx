import type { Prompt } from '@roamtab/protocol';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPromptPreview, getPromptText } from '../../services/promptPreview';
import { spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';

import { AnswerButtons } from './AnswerButtons';
import { PromptContext } from './PromptContext';

interface PromptDetailsProps {
  tabId: string;
  prompt: Prompt;
  onOpen(): void;
}

/** What a waiting tab asks, with its answers, or with Open if the agent could not read them. */
export function PromptDetails({ tabId, prompt, onOpen }: PromptDetailsProps): ReactElement {
  const { t } = useTranslation('tabs');
  const [isExpanded, setIsExpanded] = useState(false);
  const preview = getPromptPreview(prompt);
  const { question, context } = isExpanded ? getPromptText(prompt) : preview;
  const hasOptions = prompt.options.length > 0;
  const expandButton = preview.isTruncated && (
    <Button
      variant="plain"
      label={t(isExpanded ? 'prompt.collapse' : 'prompt.expand')}
      icon={isExpanded ? ChevronUp : ChevronDown}
      onPress={() => setIsExpanded(!isExpanded)}
      style={hasOptions && styles.expandButton}
    />
  );
  return (
    <View style={styles.details}>
      {question !== '' && <AppText variant="label">{question}</AppText>}
      {context !== '' && <PromptContext text={context} />}
      {hasOptions ? (
        <>
          {expandButton}
          <AnswerButtons tabId={tabId} prompt={prompt} />
        </>
      ) : (
        <View style={styles.actions}>
          {expandButton}
          <Button
            variant="outlined"
            label={t('prompt.open')}
            onPress={onOpen}
            style={styles.openButton}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingHorizontal: spacing.card, paddingBottom: spacing.card },
  expandButton: { marginVertical: -spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  openButton: { flex: 1 },
});
