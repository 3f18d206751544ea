import type { Computer, Tab } from '@roamtab/protocol';
import Activity from 'lucide-react-native/icons/activity';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Terminal from 'lucide-react-native/icons/terminal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useElapsedTime } from '../../hooks/useElapsedTime';
import { getDisplayPath } from '../../services/displayPath';
import { spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { IconBadge } from '../shared/IconBadge';
import { TAB_STATE_APPEARANCES, TabStateChip } from '../shared/TabStateChip';

const STATE_ICONS = { waiting: MessageCircle, running: Activity, exited: Terminal };

export interface TabSummaryProps {
  tab: Tab;
  computer: Computer;
  /** For a list that mixes computers. */
  hasComputerName?: boolean;
}

export function TabSummary({
  tab,
  computer,
  hasComputerName = false,
}: TabSummaryProps): ReactElement {
  const { t } = useTranslation('tabs');
  const waitingSince = computer.online ? tab.waitingSince : null;
  const { duration, relative } = useElapsedTime(waitingSince ?? tab.lastActivityAt);
  const path = getDisplayPath(tab.cwd, computer.homeDirectory);
  const notes = [
    waitingSince ? t('waitedFor', { duration }) : relative,
    ...(tab.isMuted ? [t('muted')] : []),
  ];
  return (
    <View style={styles.summary}>
      <IconBadge
        icon={tab.prompt?.isQuestion ? MessageCircleQuestionMark : STATE_ICONS[tab.state]}
        tone={computer.online ? TAB_STATE_APPEARANCES[tab.state].tone : 'textMuted'}
      />
      <View style={styles.texts}>
        <AppText
          variant="title"
          tone={computer.online ? 'text' : 'textMuted'}
          numberOfLines={2}
          style={styles.besideAccessory}
        >
          {tab.title}
        </AppText>
        <AppText
          variant="monospaceSmall"
          tone="textMuted"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.besideAccessory}
        >
          {hasComputerName ? `${computer.name} · ${path}` : path}
        </AppText>
        <View style={styles.status}>
          <TabStateChip state={tab.state} isGreyed={!computer.online} />
          <AppText variant="bodySmall" tone="textMuted">
            {notes.join(' · ')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    gap: spacing.card,
    padding: spacing.card,
  },
  texts: { flex: 1 },
  besideAccessory: { marginRight: spacing.xl },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
});
