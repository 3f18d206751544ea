import type { Computer } from '@roamtab/protocol';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelectedTabs } from '../../api/tabs';
import { useElapsedTime } from '../../hooks/useElapsedTime';
import { sizes, spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Chip } from '../shared/Chip';
import { Icon } from '../shared/Icon';
import { IconBadge } from '../shared/IconBadge';
import { Touchable } from '../shared/Touchable';
import { OnlineStatus } from './OnlineStatus';
import { OS_ICONS } from './osIcons';

interface ComputerCardProps {
  computer: Computer;
  /** Marks the computer whose tabs are shown beside the list. */
  isSelected?: boolean;
  onPress(): void;
}

export function ComputerCard({
  computer,
  isSelected = false,
  onPress,
}: ComputerCardProps): ReactElement {
  const { t } = useTranslation('computers');
  const lastSeen = useElapsedTime(computer.lastSeenAt).relative;
  const { tabCount = 0, waitingCount = 0 } =
    useSelectedTabs(allTabs => {
      const tabs = allTabs.filter(tab => tab.computerId === computer.id);
      return {
        tabCount: tabs.length,
        waitingCount: tabs.filter(tab => tab.state === 'waiting').length,
      };
    }).data ?? {};
  const details = [
    t(`os.${computer.os}`),
    computer.online ? t('tabCount', { count: tabCount }) : t('lastSeen', { time: lastSeen }),
  ];
  return (
    <Touchable aria-selected={isSelected} onPress={onPress}>
      <Card isSelected={isSelected} style={styles.card}>
        <IconBadge
          icon={OS_ICONS[computer.os]}
          tone={computer.online ? 'accent' : 'textMuted'}
          size={sizes.badgeLarge}
        />
        <View style={styles.texts}>
          <AppText variant="title" numberOfLines={2}>
            {computer.name}
          </AppText>
          <AppText variant="monospaceSmall" tone="textMuted">
            {details.join(' · ')}
          </AppText>
          <View style={styles.status}>
            <OnlineStatus
              isOnline={computer.online}
              label={t(computer.online ? 'online' : 'offline')}
            />
            {computer.online && waitingCount > 0 && (
              <Chip tone="waiting" label={t('waitingCount', { count: waitingCount })} />
            )}
          </View>
        </View>
        <Icon glyph={ChevronRight} tone="textMuted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  // As high as the chip, so that the card keeps its size when a tab starts to wait.
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.card,
    minHeight: spacing.lg,
    marginTop: spacing.xs,
  },
});
