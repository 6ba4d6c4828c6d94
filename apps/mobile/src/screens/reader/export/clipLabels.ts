import type { AnnotationContent, Clip, TextBox } from '@/database/schema/annotations';
import { getIntl } from '@/i18n/intl';
import { CLIP_LINK_METRICS } from '@/screens/reader/clips/clipLayout';
import { formatClipSource } from '@/screens/reader/clips/formatClipSource';
import { palettes } from '@/theme';

/** In page units. */
const PADDING = 60;

function createClipLabel(clip: Clip): TextBox {
  const { minWidth, height, fontSize } = CLIP_LINK_METRICS;
  const source = formatClipSource(clip.source);
  const style = { kind: 'text', fontSize, height, color: palettes.light.mutedText } as const;
  if (clip.fileKey) {
    const width = Math.max(clip.width, minWidth);
    return { ...style, x: clip.x, y: Math.max(0, clip.y - height), width, text: source };
  }
  const text = getIntl().formatMessage(
    { id: 'reader.export.clipPlaceholder', defaultMessage: 'See {title}, page {pageLabel}' },
    { title: clip.source.title, pageLabel: clip.source.pageLabel },
  );
  const width = Math.max(clip.width - 2 * PADDING, minWidth / 2);
  return { ...style, x: clip.x + PADDING, y: clip.y + PADDING, width, text };
}

/** Names each clip's source: above its image, or inside the placeholder of one that has none. */
export function listClipLabels(contents: AnnotationContent[]): TextBox[] {
  return contents.filter((content) => content.kind === 'clip').map(createClipLabel);
}
