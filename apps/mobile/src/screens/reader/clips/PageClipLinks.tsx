import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import type { Queryable } from '@/database/database';
import { findItem } from '@/database/library/libraryRepository';
import { findAttachment } from '@/database/messages/attachmentRepository';
import { PAGE_WIDTH_UNITS, type Annotation, type Clip } from '@/database/schema/annotations';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import { SupersampledView } from '@/screens/reader/pages/SupersampledView';
import { SelectionFollower } from '@/screens/reader/selection/SelectionFollower';
import type { PageLayout } from '@/screens/reader/viewport/geometry';
import { PageTarget } from '@/screens/reader/viewport/targets/PageTarget';
import { palettes, radii, spacing } from '@/theme';
import { UserError } from '@/utils/common/userError';

import { CLIP_LINK_METRICS } from './clipLayout';
import { formatClipSource } from './formatClipSource';
import { useOpenBeside } from './useOpenBeside';

/** In points. */
const MIN_FONT_SIZE = 11;
// The page is white in both schemes.
const COLORS = palettes.light;

function isClip(annotation: Annotation): annotation is Annotation<Clip> {
  return annotation.content.kind === 'clip';
}

async function hasSource(database: Queryable, { itemType, itemId }: Clip['source']) {
  if (itemType === 'attachment') return (await findAttachment(database, itemId)) !== null;
  const item = await findItem(database, itemType, itemId);
  // A hidden book still opens.
  return item !== null && (itemType === 'book' || item.deletedAt === null);
}

interface ClipLinkProps {
  clip: Clip;
  pageIndex: number;
  pointsPerUnit: number;
}

function ClipLink({ clip, pageIndex, pointsPerUnit }: ClipLinkProps) {
  const { formatMessage } = useIntl();
  const { database } = useAccount();
  const openBeside = useOpenBeside();
  const { source } = clip;
  const openSource = useAction(async () => {
    if (!(await hasSource(database, source))) {
      throw new UserError(
        formatMessage(
          { id: 'reader.clip.sourceMissing', defaultMessage: 'You do not have “{title}”.' },
          { title: source.title },
        ),
      );
    }
    openBeside({ itemType: source.itemType, itemId: source.itemId, pageIndex: source.pageIndex });
  });
  const fontSize = Math.max(MIN_FONT_SIZE, CLIP_LINK_METRICS.fontSize * pointsPerUnit);
  const height = (fontSize * CLIP_LINK_METRICS.height) / CLIP_LINK_METRICS.fontSize / pointsPerUnit;
  const width = Math.max(clip.width, CLIP_LINK_METRICS.minWidth);
  const rect = { x: clip.x, y: Math.max(0, clip.y - height), width, height };
  const text = formatClipSource(source);
  return (
    <PageTarget
      pageIndex={pageIndex}
      rect={{ ...rect, width: CLIP_LINK_METRICS.minWidth }}
      label={formatMessage(
        { id: 'reader.clip.open', defaultMessage: 'Open {title}, page {pageLabel}' },
        { title: source.title, pageLabel: source.pageLabel },
      )}
      isControl
      style={{
        position: 'absolute',
        left: rect.x * pointsPerUnit,
        top: rect.y * pointsPerUnit,
        maxWidth: width * pointsPerUnit,
      }}
      onPress={() => openSource.mutate()}
    >
      <View style={[styles.link, { height: height * pointsPerUnit }]}>
        <Icon name="book-outline" size={fontSize} fixedColor={COLORS.primary} />
        <Text
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.text, { fontSize, lineHeight: fontSize * 1.4 }]}
        >
          {text}
        </Text>
      </View>
    </PageTarget>
  );
}

interface PageClipLinksProps {
  editor: AnnotationEditor;
  page: PageLayout;
  scale: number;
}

/** Names the source above each clip, and opens its page. */
export function PageClipLinks({ editor, page, scale }: PageClipLinksProps) {
  const { pageIndex } = page;
  const clips = useStore(
    editor.store,
    useShallow(({ pages }) => {
      const { base = [], own = [] } = pages.get(pageIndex) ?? {};
      return [...base.filter(isClip), ...own.filter(isClip)];
    }),
  );
  if (clips.length === 0) return null;
  const pointsPerUnit = (page.width * scale) / PAGE_WIDTH_UNITS;
  return (
    <SupersampledView size={page} factor={scale}>
      {clips.map(({ id, content }) => (
        <SelectionFollower
          key={id}
          selection={editor.selection}
          annotationId={id}
          pointsPerUnit={pointsPerUnit}
        >
          <ClipLink clip={content} pageIndex={pageIndex} pointsPerUnit={pointsPerUnit} />
        </SelectionFollower>
      ))}
    </SupersampledView>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: 'auto',
    paddingHorizontal: spacing.sm,
    borderTopStartRadius: radii.sm,
    borderTopEndRadius: radii.sm,
    backgroundColor: COLORS.primaryTint,
  },
  text: { flexShrink: 1, color: COLORS.primary, fontWeight: '600' },
});
