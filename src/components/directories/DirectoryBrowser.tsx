import type { Computer } from '@roamtab/protocol';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import Folder from 'lucide-react-native/icons/folder';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDirectoryListing } from '../../api/computers';
import { getErrorMessage } from '../../i18n/errorMessage';
import { getDisplayPath, joinPath } from '../../services/displayPath';
import { sizes, spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { CodeBlock } from '../shared/CodeBlock';
import { Icon } from '../shared/Icon';
import { IconButton } from '../shared/IconButton';
import { InlineError } from '../shared/InlineError';
import { ListRow } from '../shared/ListRow';
import { Spinner } from '../shared/Spinner';

const HOME_PATH = '~';

export interface DirectoryBrowserProps {
  computer: Computer;
  /** A path as the user typed it. Blank means the home directory. */
  initialPath?: string;
  chooseLabel: string;
  /** Receives the path with `~` for the home directory, so that it fits other computers too. */
  onChoose(path: string): void;
}

export function DirectoryBrowser({
  computer,
  initialPath,
  chooseLabel,
  onChoose,
}: DirectoryBrowserProps): ReactElement {
  const { t } = useTranslation(['directories', 'common']);
  // `previousPath` is the way back from a directory that cannot be listed.
  const [{ path, previousPath }, setPaths] = useState({
    path: initialPath?.trim() || HOME_PATH,
    previousPath: HOME_PATH,
  });
  const { data: listing, error, refetch } = useDirectoryListing(computer.id, path);
  const displayPath = getDisplayPath(listing?.path ?? path, computer.homeDirectory);
  const parentPath = error ? previousPath : listing?.parentPath;
  const openPath = (nextPath: string): void =>
    setPaths({ path: nextPath, previousPath: listing?.path ?? HOME_PATH });

  function renderPlaceholder(): ReactElement {
    if (error) {
      return (
        <View style={styles.error}>
          <InlineError message={getErrorMessage(error, computer.name)} />
          <Button
            variant="outlined"
            icon={RotateCw}
            label={t('common:retry')}
            onPress={() => refetch()}
          />
        </View>
      );
    }
    return listing ? (
      <AppText tone="textMuted" isCentered>
        {t('browser.empty')}
      </AppText>
    ) : (
      <Spinner />
    );
  }

  return (
    <>
      <CodeBlock
        text={displayPath}
        accessory={
          <IconButton
            variant="plain"
            icon={CornerLeftUp}
            label={t('browser.parent')}
            isDisabled={!parentPath}
            onPress={() => parentPath && openPath(parentPath)}
          />
        }
      />
      <View style={styles.listFrame}>
        {listing?.names.length ? (
          <FlatList
            key={listing.path}
            data={listing.names}
            keyExtractor={name => name}
            renderItem={({ item: name }) => (
              <ListRow
                icon={Folder}
                title={name}
                accessory={<Icon glyph={ChevronRight} tone="textMuted" />}
                onPress={() => openPath(joinPath(listing.path, name))}
              />
            )}
          />
        ) : (
          renderPlaceholder()
        )}
        {listing?.isTruncated && (
          <AppText variant="bodySmall" tone="textMuted" isCentered>
            {t('browser.truncated', { count: listing.names.length })}
          </AppText>
        )}
      </View>
      <Button label={chooseLabel} isDisabled={!listing} onPress={() => onChoose(displayPath)} />
    </>
  );
}

const styles = StyleSheet.create({
  error: { alignItems: 'center', gap: spacing.md },
  // A fixed height keeps the sheet still while the user moves between directories.
  listFrame: {
    flexShrink: 1,
    height: sizes.directoryListHeight,
    justifyContent: 'center',
    gap: spacing.md,
  },
});
