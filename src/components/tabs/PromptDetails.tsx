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
import { PromptContext } from './PromptContext';

/** What a waiting tab asks, and the command or change to approve. */
export function PromptDetails({ prompt }: { prompt: Prompt }): ReactElement {
  const { t } = useTranslation('tabs');
  const [isExpanded, setIsExpanded] = useState(false);
  const preview = getPromptPreview(prompt);
  const { question, context } = isExpanded ? getPromptText(prompt) : preview;
  return (
    <View style={styles.details}>
      {question !== '' && <AppText variant="label">{question}</AppText>}
      {context !== '' && <PromptContext text={context} />}
      {preview.isTruncated && (
        <Button
          variant="plain"
          label={t(isExpanded ? 'prompt.collapse' : 'prompt.expand')}
          icon={isExpanded ? ChevronUp : ChevronDown}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingHorizontal: spacing.card, paddingBottom: spacing.card },
  expandButton: { marginTop: -spacing.sm, marginBottom: -spacing.card },
});
