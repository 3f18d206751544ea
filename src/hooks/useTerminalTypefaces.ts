import { Skia } from '@shopify/react-native-skia';
import { useCallback, useEffect, useState } from 'react';

import type { TerminalFontUris } from '../services/deviceServices';
import { useServices } from '../services/services';
import { loadTypefaces, type TerminalTypefaces } from '../terminal/drawing/typefaces';

/** Loaded once for the life of the app, so that every later tab draws at once. */
const loadedTypefaces = new WeakMap<TerminalFontUris, TerminalTypefaces>();

interface TypefacesResult {
  typefaces: TerminalTypefaces | undefined;
  hasFailed: boolean;
  /** Tries again after a failure. */
  loadFonts(): void;
}

export function useTerminalTypefaces(): TypefacesResult {
  const uris = useServices().device.terminalFontUris;
  const [typefaces, setTypefaces] = useState(loadedTypefaces.get(uris));
  const [hasFailed, setHasFailed] = useState(false);
  const loadFonts = useCallback(() => {
    if (loadedTypefaces.has(uris)) {
      setTypefaces(loadedTypefaces.get(uris));
      return;
    }
    setHasFailed(false);
    loadTypefaces(Skia, uris).then(
      loaded => {
        loadedTypefaces.set(uris, loaded);
        setTypefaces(loaded);
      },
      () => setHasFailed(true),
    );
  }, [uris]);
  useEffect(loadFonts, [loadFonts]);
  return { typefaces, hasFailed, loadFonts };
}
