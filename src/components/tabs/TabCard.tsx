import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { Touchable } from '../shared/Touchable';
import { AnswerButtons } from './AnswerButtons';
import { PromptDetails } from './PromptDetails';
import { TabSummary, type TabSummaryProps } from './TabSummary';

export interface TabCardProps extends TabSummaryProps {
  onOpen(): void;
  /** Marks the tab that is open beside the list. */
  isSelected?: boolean;
  isPromptHidden?: boolean;
  accessory?: ReactNode;
}

/** The card of an offline computer's tab is greyed and has no controls. */
export function TabCard({
  onOpen,
  isSelected = false,
  isPromptHidden = false,
  accessory,
  ...summaryProps
}: TabCardProps): ReactElement {
  const { t } = useTranslation('tabs');
  const styles = useStyles();
  const { tab, computer } = summaryProps;
  if (!computer.online) {
    return (
      <Card accessible isPadded={false} isGreyed>
        <TabSummary {...summaryProps} />
      </Card>
    );
  }
  const prompt = isPromptHidden ? null : tab.prompt;
  return (
    <Card
      isPadded={false}
      isSelected={isSelected}
      style={[styles.columns, tab.state === 'waiting' && styles.waiting]}
    >
      <View style={[styles.column, styles.summaryColumn]}>
        <Touchable aria-selected={isSelected} onPress={onOpen}>
          <TabSummary {...summaryProps} />
        </Touchable>
        <View style={styles.accessory}>{accessory}</View>
        {prompt && <PromptDetails key={prompt.id} prompt={prompt} />}
      </View>
      {prompt && (
        <View style={styles.column}>
          <View style={styles.answers}>
            {prompt.options.length > 0 ? (
              <AnswerButtons key={prompt.id} tabId={tab.id} prompt={prompt} />
            ) : (
              <Button variant="outlined" label={t('prompt.open')} onPress={onOpen} />
            )}
          </View>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The answers sit beside the question where both fit, as on a phone in landscape.
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingTop: spacing.card,
  },
  column: { flexBasis: sizes.cardColumnMinWidth, flexGrow: 1, flexShrink: 1 },
  // The summary has its own padding, so that all of it takes a press.
  summaryColumn: { alignSelf: 'flex-start', marginTop: -spacing.card },
  answers: { paddingHorizontal: spacing.card, paddingBottom: spacing.card },
  accessory: { position: 'absolute', top: spacing.xs, right: 0 },
  waiting: { backgroundColor: colors.waitingCard, borderColor: colors.waitingBorder },
}));
