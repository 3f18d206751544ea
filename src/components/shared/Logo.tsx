import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { darkTheme, sizes, terminalPalette } from '../../theme';

/** The artwork of `assets/logo.svg`. */
export function Logo({ size = sizes.logo }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 108 108">
      <Rect width={108} height={108} rx={24} fill={terminalPalette.background} />
      <G fill="none" strokeWidth={6} strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M21 33a7 7 0 0 1 7-7h17a7 7 0 0 1 5.8 3.1L55.5 36H80a7 7 0 0 1 7 7v32a7 7 0 0 1-7 7H28a7 7 0 0 1-7-7z"
          stroke={terminalPalette.cursor}
        />
        <Path d="m37 50 10 9-10 9" stroke={terminalPalette.foreground} />
        <Path d="M56 68h14" stroke={darkTheme.colors.waiting} />
        <Path d="M66 26h14" stroke={terminalPalette.cursor} />
      </G>
    </Svg>
  );
}
