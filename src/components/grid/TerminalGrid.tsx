import { Skia } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useTerminalTypefaces } from '../../hooks/useTerminalTypefaces';
import { getCellMetrics, getGridSize } from '../../terminal/layout/cellMetrics';
import { GridPresenter } from '../../terminal/scene/gridPresenter';
import { darkTheme, sizes, terminalPalette, ThemeOverride } from '../../theme';
import { ErrorState } from '../shared/ErrorState';
import { GridSurface } from './GridSurface';
import { SearchBar } from './SearchBar';
import type { TerminalGridProps } from './terminalGridProps';

export function TerminalGrid(props: TerminalGridProps): ReactElement {
  const { source, fontSize, isWrapToFit, isSearchOpen, onGridSizeChange } = props;
  const { t } = useTranslation('grid');
  const { typefaces, hasFailed, loadFonts } = useTerminalTypefaces();
  const presenter = useMemo(
    () => typefaces && new GridPresenter(Skia, typefaces, source),
    [typefaces, source],
  );

  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const pixelRatio = PixelRatio.get();
  const measureView = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A hidden screen measures zero, and Android's fractions vary from one layout pass to the next.
    if (layout.width >= 1 && layout.height >= 1) {
      setWidth(Math.round(layout.width));
      setHeight(Math.round(layout.height));
    }
  };
  const isMeasured = width > 0;

  useEffect(() => {
    if (isMeasured) {
      presenter?.setView({ width, height, pixelRatio, fontSize, isWrapToFit });
    }
  }, [presenter, isMeasured, width, height, pixelRatio, fontSize, isWrapToFit]);

  const { cols, rows } = getGridSize({ width, height }, getCellMetrics(fontSize, pixelRatio));
  const reportGridSize = useEffectEvent(onGridSizeChange);
  useEffect(() => {
    if (isMeasured) {
      reportGridSize({ cols, rows });
    }
  }, [isMeasured, cols, rows]);

  return (
    <ThemeOverride value={darkTheme}>
      <View style={styles.frame}>
        <View testID="terminal-view" style={styles.view} onLayout={measureView}>
          {presenter && <GridSurface {...props} presenter={presenter} />}
          {hasFailed && (
            <ErrorState
              title={t('fontError.title')}
              message={t('fontError.message')}
              onRetry={loadFonts}
            />
          )}
        </View>
        {presenter && isSearchOpen && (
          <SearchBar
            presenter={presenter}
            onFocus={props.onSearchFocus}
            onClose={props.onSearchClose}
          />
        )}
      </View>
    </ThemeOverride>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: terminalPalette.background },
  view: { flex: 1, margin: sizes.terminalPadding },
});
