import { range } from 'es-toolkit';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Image, Path, Rect } from 'react-native-svg';

import { PAGE_WIDTH_UNITS, type Annotation } from '@/database/schema/annotations';
import type { PageSize, Paper } from '@/database/schema/library';
import { useAnnotationImage } from '@/hooks/reader/useAnnotationImage';
import { usePageSketch } from '@/hooks/reader/usePageSketch';
import {
  createPageSketch,
  type PageSketch,
  type SketchObject,
} from '@/services/reader/annotations/pageSketch';
import { coverColors } from '@/theme';

const PATH_OPACITIES = { pen: 1, highlighter: 0.4, text: 0.55 };
const NOTE_SIZE = { width: 3000, height: 1000 };
/** In points. The paper's own lines would merge at this size. */
const PAPER_LINE_SPACING = 8;
const MIN_LINE_WIDTH = 0.6;

function tracePaper(paper: Paper, heightUnits: number, spacing: number): string {
  const listOffsets = (length: number) =>
    range(1, Math.ceil(length / spacing)).map((index) => index * spacing);
  const rows = listOffsets(heightUnits).map((y) => `M0 ${y}h${PAGE_WIDTH_UNITS}`);
  const columns = listOffsets(PAGE_WIDTH_UNITS).map((x) => `M${x} 0v${heightUnits}`);
  return (paper === 'squared' ? [...rows, ...columns] : rows).join('');
}

function ImageShape({
  fileKey,
  rect,
}: {
  fileKey: string;
  rect: PageSize & { x: number; y: number };
}) {
  const { data: uri } = useAnnotationImage(fileKey);
  if (!uri) return <Rect {...rect} fill={coverColors.figure} />;
  return <Image {...rect} href={{ uri }} preserveAspectRatio="none" />;
}

function ObjectShape({ content }: { content: SketchObject }) {
  const { x, y } = content;
  if (content.kind === 'note') return <Rect x={x} y={y} {...NOTE_SIZE} fill={coverColors.note} />;
  const rect = { x, y, width: content.width, height: content.height };
  if (content.fileKey) return <ImageShape fileKey={content.fileKey} rect={rect} />;
  return <Rect {...rect} fill={coverColors.figure} />;
}

function SketchLayer({ sketch, minWidth }: { sketch: PageSketch; minWidth: number }) {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {sketch.objects.map((content, index) => (
        <ObjectShape key={index} content={content} />
      ))}
      {sketch.paths.map(({ kind, color, width, data }, index) => (
        <Path
          key={index}
          testID="sketch-path"
          d={data}
          stroke={color}
          strokeWidth={Math.max(width, minWidth)}
          strokeOpacity={PATH_OPACITIES[kind]}
        />
      ))}
    </G>
  );
}

interface PageSketchViewProps extends PageSize {
  itemId: string;
  pageId: string;
  paper?: Paper;
  /** Somebody else's annotations of the whole item. */
  baseAnnotations?: Annotation[];
}

/** A thumbnail's paper and annotations, over its parent. Key it by `pageId`. */
export const PageSketchView = memo(function PageSketchView({
  itemId,
  pageId,
  paper,
  baseAnnotations,
  width,
  height,
}: PageSketchViewProps) {
  const ownSketch = usePageSketch(itemId, pageId);
  const baseSketch = useMemo(
    () => createPageSketch(baseAnnotations?.filter((base) => base.pageId === pageId) ?? []),
    [baseAnnotations, pageId],
  );
  const unitsPerPoint = PAGE_WIDTH_UNITS / width;
  const heightUnits = Math.round(height * unitsPerPoint);
  const minWidth = MIN_LINE_WIDTH * unitsPerPoint;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${PAGE_WIDTH_UNITS} ${heightUnits}`}
      style={styles.overlay}
    >
      {paper && (
        <Path
          d={tracePaper(paper, heightUnits, Math.round(PAPER_LINE_SPACING * unitsPerPoint))}
          stroke={coverColors.paperLine}
          strokeWidth={minWidth}
          strokeOpacity={0.6}
        />
      )}
      <SketchLayer sketch={baseSketch} minWidth={minWidth} />
      {ownSketch && <SketchLayer sketch={ownSketch} minWidth={minWidth} />}
    </Svg>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
