import type { InkTool } from '@/stores/reader/readerToolStore';

export type Tool = 'hand' | InkTool | 'eraser' | 'note';

export function isInkTool(tool: Tool): tool is InkTool {
  return tool === 'pen' || tool === 'highlighter';
}
