import type { SavedDirectory } from '@roamtab/protocol';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { IconBadge } from '../shared/IconBadge';
import { InlineError } from '../shared/InlineError';
import { Spinner } from '../shared/Spinner';
import { Touchable } from '../shared/Touchable';

interface DirectoryCardProps {
  directory: SavedDirectory;
  /** Undefined while the list is reordered, so that a missed arrow cannot run a command. */
  onOpen: (() => void) | undefined;
  /** Greys the card, which can still be edited. */
  isOffline: boolean;
  isOpening: boolean;
  /** Leaves out the icon, for a narrow column. */
  isCompact: boolean;
  /** Why the last attempt to open it failed. */
  error: string | undefined;
  accessory: ReactNode;
}

export function DirectoryCard({
  directory,
  onOpen,
  isOffline,
  isOpening,
  isCompact,
  error,
  accessory,
}: DirectoryCardProps): ReactElement {
  return (
    <Card isPadded={false} isGreyed={isOffline}>
      <View style={styles.row}>
        <Touchable
          aria-busy={isOpening}
          disabled={isOffline || !onOpen}
          isDimmed={false}
          onPress={onOpen}
          style={styles.summary}
        >
          {!isCompact && <IconBadge icon={Folder} tone={isOffline ? 'textMuted' : 'accent'} />}
          <View style={styles.texts}>
            <AppText variant="title" tone={isOffline ? 'textMuted' : 'text'} numberOfLines={2}>
              {directory.label}
            </AppText>
            <AppText
              variant="monospaceSmall"
              tone="textMuted"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {directory.path}
            </AppText>
            {directory.command !== null && (
              <AppText
                variant="monospaceSmall"
                tone={isOffline ? 'textMuted' : 'textSecondary'}
                numberOfLines={1}
              >
                {`$ ${directory.command}`}
              </AppText>
            )}
          </View>
        </Touchable>
        {isOpening ? (
          <View style={styles.spinner}>
            <Spinner />
          </View>
        ) : (
          accessory
        )}
      </View>
      {error !== undefined && (
        <View style={styles.error}>
          <InlineError message={error} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    paddingVertical: spacing.card,
    paddingLeft: spacing.card,
    paddingRight: spacing.xs,
  },
  spinner: { width: sizes.touchTarget },
  texts: { flex: 1 },
  error: { paddingHorizontal: spacing.card, paddingBottom: spacing.card },
});
