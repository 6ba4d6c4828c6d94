import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  closeDetachedSheet,
  dismissToast,
  resolveConfirmation,
  useOverlayStore,
} from '@/stores/common/overlayStore';

import { ConfirmationSheet } from './ConfirmationSheet';
import { IsCoveredContext } from './coveredContext';
import { ToastBar } from './ToastBar';

/**
 * Draws sheets and toasts over its children. Sheets are not native modals because iOS cannot
 * present a modal or a system picker while another modal is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const hasLayers = useOverlayStore((state) => Object.keys(state.layers).length > 0);

  // A sheet, a toast or a question must not outlive the account that caused it.
  useEffect(
    () => () => {
      closeDetachedSheet();
      dismissToast();
      resolveConfirmation(false);
    },
    [],
  );

  return (
    <>
      <Layer isCovered={hasLayers} style={styles.content}>
        {children}
      </Layer>
      <LayerStack />
      <DetachedSheet />
      <ConfirmationSheet />
      <ToastBar isSheetOpen={hasLayers} />
    </>
  );
}

function DetachedSheet() {
  return useOverlayStore((state) => state.detachedSheet);
}

function LayerStack() {
  const layerEntries = Object.entries(useOverlayStore((state) => state.layers));
  return layerEntries.map(([layerId, content], index) => (
    <Layer
      key={layerId}
      isCovered={index < layerEntries.length - 1}
      style={StyleSheet.absoluteFill}
    >
      {content}
    </Layer>
  ));
}

interface LayerProps {
  isCovered: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Layer({ isCovered, style, children }: LayerProps) {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={style}>
      <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
