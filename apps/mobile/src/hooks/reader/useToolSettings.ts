import { useStore } from 'zustand';

import { useAccount } from '@/hooks/common/useAccount';
import type { ToolSettings } from '@/services/reader/toolSettings/toolSettings';

/** Reads the signed-in account's tool settings. Write with `account.toolSettings.setState`. */
export function useToolSettings<Value>(selector: (settings: ToolSettings) => Value): Value {
  return useStore(useAccount().toolSettings, selector);
}
