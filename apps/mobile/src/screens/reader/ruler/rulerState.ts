import { makeMutable } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';

import type { RulerPose } from './rulerGeometry';

export type RulerState = ReturnType<typeof createRulerState>;

/** One pane's ruler. It is no tool, because it stays while the pen or the highlighter draws. */
export function createRulerState() {
  const store = createStore(() => ({ isVisible: false }));
  return {
    store,
    /** `null` while the ruler is hidden. */
    pose: makeMutable<RulerPose | null>(null),
  };
}
