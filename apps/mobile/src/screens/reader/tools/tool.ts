import type { InkTool } from '@/stores/readerToolStore';

export type Tool = 'hand' | InkTool | 'eraser' | 'note';

export function isInkTool(tool: Tool): tool is InkTool {
  return tool === 'pen' || tool === 'highlighter';
}
