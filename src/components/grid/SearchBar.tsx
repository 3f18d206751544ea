import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import type { GridPresenter } from '../../terminal/scene/gridPresenter';
import { SearchSession } from '../../terminal/search/searchSession';
import {
  createThemedStyles,
  fonts,
  maxFontScale,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { IconButton } from '../shared/IconButton';
import { VERBATIM_INPUT_PROPS } from '../shared/TextField';

const MAX_QUERY_LENGTH = 500;

interface SearchBarProps {
  presenter: GridPresenter;
  onFocus(): void;
  onClose(): void;
}

export function SearchBar({ presenter, onFocus, onClose }: SearchBarProps): ReactElement {
  const { t } = useTranslation('grid');
  const styles = useStyles();
  const { colors } = useTheme();
  const session = useMemo(() => new SearchSession(presenter), [presenter]);
  useEffect(() => session.startSearch(), [session]);
  const { matchCount, currentIndex, isComplete } = useStore(session.status);
  const [hasQuery, setHasQuery] = useState(false);

  return (
    <View style={styles.bar}>
      {hasQuery && !isComplete ? (
        <ActivityIndicator
          aria-label={t('search.loading')}
          size={sizes.icon}
          color={colors.textMuted}
        />
      ) : (
        <Icon glyph={Search} tone="textMuted" />
      )}
      <TextInput
        {...VERBATIM_INPUT_PROPS}
        aria-label={t('search.label')}
        autoFocus
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={maxFontScale.compact}
        maxLength={MAX_QUERY_LENGTH}
        placeholder={t('search.label')}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        onFocus={onFocus}
        onChangeText={query => {
          setHasQuery(query.trim() !== '');
          session.setQuery(query);
        }}
        style={styles.input}
      />
      {hasQuery && (matchCount > 0 || isComplete) && (
        <AppText
          aria-live="polite"
          variant="labelSmall"
          tone="textMuted"
          maxFontSizeMultiplier={maxFontScale.compact}
        >
          {matchCount > 0
            ? t('search.position', { number: currentIndex + 1, total: matchCount })
            : t('search.noMatches')}
        </AppText>
      )}
      <View style={styles.buttons}>
        {matchCount > 0 && (
          <>
            <IconButton
              icon={ChevronUp}
              label={t('search.previous')}
              variant="plain"
              onPress={() => session.moveCurrentMatch(-1)}
            />
            <IconButton
              icon={ChevronDown}
              label={t('search.next')}
              variant="plain"
              onPress={() => session.moveCurrentMatch(1)}
            />
          </>
        )}
        <IconButton icon={X} label={t('search.close')} variant="plain" onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: sizes.searchBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.card,
    backgroundColor: colors.containerLow,
    borderBottomColor: colors.divider,
    borderBottomWidth: sizes.border,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.bodyLarge.fontSize,
  },
  buttons: { flexDirection: 'row' },
}));
