import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useId,
  useLayoutEffect,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { useBackGesture } from '../../hooks/useBackGesture';

interface OverlayProps {
  children: ReactNode;
  /** Called for Android's back gesture and a screen reader's escape gesture. */
  onDismiss(): void;
  /** False while the overlay animates out: the content under it is usable again. */
  isModal?: boolean;
}

const useOverlays = create<{ overlays: Map<string, OverlayProps> }>(() => ({
  overlays: new Map(),
}));

const IsTopOverlayContext = createContext(true);

/** False inside an overlay that is covered by another or is animating out. */
export function useIsTopOverlay(): boolean {
  return useContext(IsTopOverlayContext);
}

function updateOverlays(update: (overlays: Map<string, OverlayProps>) => void): void {
  const overlays = new Map(useOverlays.getState().overlays);
  update(overlays);
  useOverlays.setState({ overlays });
}

/**
 * Renders `children` full-screen in the `OverlayHost`, with the host's React contexts. A native
 * `Modal` would cover toasts and the privacy cover, and iOS drops one presented while another closes.
 *
 * `children` arrive one commit late, so keep a text input's value in a component inside them:
 * a stale `value` would be written back to the native field and end an input method's composition.
 */
export function Overlay({ children, onDismiss, isModal = true }: OverlayProps): null {
  const id = useId();
  useLayoutEffect(() => {
    updateOverlays(overlays => overlays.set(id, { children, onDismiss, isModal }));
  }, [id, children, onDismiss, isModal]);
  useLayoutEffect(() => () => updateOverlays(overlays => overlays.delete(id)), [id]);
  return null;
}

/** Stacks the overlays over `children`. Screen readers reach only the top modal layer. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const overlays = [...useOverlays(state => state.overlays)];
  const [topId, topOverlay] = overlays.filter(([, overlay]) => overlay.isModal).at(-1) ?? [];
  useBackGesture(topOverlay?.onDismiss);

  // `collapsable` keeps each layer's native view, which toggling `aria-hidden` would recreate.
  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={topId !== undefined} style={styles.fill}>
        {children}
      </View>
      {overlays.map(([id, overlay]) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={id !== topId}
          onAccessibilityEscape={overlay.onDismiss}
          style={[StyleSheet.absoluteFill, !overlay.isModal && styles.inert]}
        >
          <IsTopOverlayContext value={id === topId}>{overlay.children}</IsTopOverlayContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, inert: { pointerEvents: 'none' } });
