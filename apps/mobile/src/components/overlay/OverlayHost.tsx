import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { dismissToast, resolveConfirmation, useOverlayStore } from '../../stores/overlayStore';
import { ConfirmationSheet } from './ConfirmationSheet';
import { ToastBar } from './ToastBar';

/**
 * Draws sheets and toasts over its children. Sheets are not native modals because iOS cannot
 * present a modal or a system picker while another modal is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const hasLayers = useOverlayStore((state) => Object.keys(state.layers).length > 0);

  // A toast or a question must not outlive the account that caused it.
  useEffect(
    () => () => {
      dismissToast();
      resolveConfirmation(false);
    },
    [],
  );

  return (
    <>
      <View aria-hidden={hasLayers} collapsable={false} style={styles.content}>
        {children}
      </View>
      <LayerStack />
      <ConfirmationSheet />
      <ToastBar isSheetOpen={hasLayers} />
    </>
  );
}

function LayerStack() {
  const layerEntries = Object.entries(useOverlayStore((state) => state.layers));
  return layerEntries.map(([layerId, content], index) => (
    <View
      key={layerId}
      aria-hidden={index < layerEntries.length - 1}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      {content}
    </View>
  ));
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
