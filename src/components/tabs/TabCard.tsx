import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { Card } from '../shared/Card';
import { Touchable } from '../shared/Touchable';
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
  const styles = useStyles();
  const { tab, computer } = summaryProps;
  if (!computer.online) {
    return (
      <Card accessible isPadded={false} style={styles.offline}>
        <TabSummary {...summaryProps} />
      </Card>
    );
  }
  return (
    <Card
      isPadded={false}
      isSelected={isSelected}
      style={tab.state === 'waiting' && styles.waiting}
    >
      <Touchable aria-selected={isSelected} onPress={onOpen}>
        <TabSummary {...summaryProps} />
      </Touchable>
      <View style={styles.accessory}>{accessory}</View>
      {tab.prompt && !isPromptHidden && (
        <PromptDetails key={tab.prompt.id} tabId={tab.id} prompt={tab.prompt} onOpen={onOpen} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  accessory: { position: 'absolute', top: spacing.xs, right: 0 },
  waiting: { backgroundColor: colors.waitingCard, borderColor: colors.waitingBorder },

  offline: { backgroundColor: colors.transparent },
}));
