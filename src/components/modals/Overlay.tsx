import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import {
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';
import { createRequiredContext } from '../../utils/createRequiredContext';

// Overlays are views, not native modals: iOS cannot present a picker or a share sheet while a
// modal is closing, and a modal would cover toasts.

const HOST_NAME = 'root';

interface OverlayStack {
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
}

const [OverlayStackContext, useOverlayStack] =
  createRequiredContext<OverlayStack>('OverlayStackContext');

/** Draws the overlays of `children` above them. Each screen has one, so a pushed screen covers them. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);

  return (
    <OverlayStackContext value={stack}>
      <PortalProvider shouldAddRootHost={false}>
        <View collapsable={false} aria-hidden={overlayIds.length > 0} style={styles.content}>
          {children}
        </View>
        <PortalHost name={HOST_NAME} />
      </PortalProvider>
    </OverlayStackContext>
  );
}

interface OverlayProps {
  /** Read by screen readers. */
  label: string;
  /** Called for Android's back button and the screen reader's escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

/** Covers the screen while mounted, and hides what lies below it from screen readers. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  const overlayId = useId();
  const { overlayIds, setOverlayIds } = useOverlayStack();
  const isCovered = overlayIds.slice(0, -1).includes(overlayId);

  useBackHandler(onRequestClose);
  useEffect(() => {
    setOverlayIds(ids => [...ids, overlayId]);
    return () => setOverlayIds(ids => ids.filter(id => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  return (
    <Portal hostName={HOST_NAME}>
      <View
        role="dialog"
        aria-label={label}
        aria-hidden={isCovered}
        onAccessibilityEscape={onRequestClose}
        style={styles.overlay}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
