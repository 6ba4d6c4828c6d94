import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import {
  PAGE_WIDTH_UNITS,
  type Annotation,
  type Clip,
  type Picture,
} from '@/database/schema/annotations';
import { ClipView } from '@/screens/reader/clips/ClipView';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import { SupersampledView } from '@/screens/reader/pages/SupersampledView';
import { SelectionFollower } from '@/screens/reader/selection/SelectionFollower';
import type { PageLayout, Size } from '@/screens/reader/viewport/geometry';

import { PictureView } from './PictureView';

type PageObject = Picture | Clip;

/** The component fills its parent, which has the object's rectangle. */
interface ObjectViewProps<Content> {
  content: Content;
  /** In points on screen, at the zoom at which the page came to rest. */
  size: Size;
}

const OBJECT_VIEWS: {
  [Content in PageObject as Content['kind']]: ComponentType<ObjectViewProps<Content>>;
} = {
  picture: PictureView,
  clip: ClipView,
};

function isPageObject(annotation: Annotation): annotation is Annotation<PageObject> {
  return annotation.content.kind in OBJECT_VIEWS;
}

function ObjectFrame({ content, pointsPerUnit }: { content: PageObject; pointsPerUnit: number }) {
  // TypeScript cannot relate the component's props to the `kind` that selected it.
  const ObjectView = OBJECT_VIEWS[content.kind] as ComponentType<ObjectViewProps<PageObject>>;
  const size = { width: content.width * pointsPerUnit, height: content.height * pointsPerUnit };
  const position = { left: content.x * pointsPerUnit, top: content.y * pointsPerUnit };
  return (
    <View style={[styles.frame, position, size]}>
      <ObjectView content={content} size={size} />
    </View>
  );
}

interface PageObjectsProps {
  editor: AnnotationEditor;
  page: PageLayout;
  scale: number;
}

/** The annotations that lie above the page's content and under all ink. */
export function PageObjects({ editor, page, scale }: PageObjectsProps) {
  const objects = useStore(
    editor.store,
    useShallow(({ pages }) => {
      const { base = [], own = [] } = pages.get(page.pageIndex) ?? {};
      return [...base.filter(isPageObject), ...own.filter(isPageObject)];
    }),
  );
  if (objects.length === 0) return null;
  const pointsPerUnit = (page.width * scale) / PAGE_WIDTH_UNITS;
  return (
    <SupersampledView size={page} factor={scale}>
      {objects.map(({ id, content }) => (
        <SelectionFollower
          key={id}
          selection={editor.selection}
          annotationId={id}
          pointsPerUnit={pointsPerUnit}
        >
          <ObjectFrame content={content} pointsPerUnit={pointsPerUnit} />
        </SelectionFollower>
      ))}
    </SupersampledView>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', overflow: 'hidden' },
});
