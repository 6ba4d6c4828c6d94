import { sortBy } from 'es-toolkit';

import type { IconName } from '@/components/common/Icon';
import { MenuSheet } from '@/components/common/MenuSheet';
import { isStroke, type Annotation, type AnnotationContent } from '@/database/schema/annotations';
import { useIntl } from '@/hooks/common/useIntl';

import { getContentBounds } from './contentGeometry';
import { listHandwritingLines } from './findAnnotations';

const MAX_EXCERPT_LENGTH = 60;

interface SelectSheetProps {
  annotations: Annotation[];
  onSelect: (annotations: Annotation[]) => void;
  onClose: () => void;
}

function getExcerpt(content: AnnotationContent): string {
  if (content.kind === 'clip') return content.source.title;
  return 'text' in content ? [...content.text].slice(0, MAX_EXCERPT_LENGTH).join('') : '';
}

/** Selects from a list of what is on the page, for those who cannot draw a loop or aim a tap. */
export function SelectSheet({ annotations, onSelect, onClose }: SelectSheetProps) {
  const { formatMessage } = useIntl();
  const createItem = (icon: IconName, label: string, members: Annotation[]) => ({
    icon,
    label,
    onPress: () => onSelect(members),
  });

  const lineItems = listHandwritingLines(annotations).map((line, index) =>
    createItem(
      'tool-pen',
      formatMessage(
        { id: 'reader.selection.line', defaultMessage: 'Writing, line {lineNumber, number}' },
        { lineNumber: index + 1 },
      ),
      line,
    ),
  );
  const objects = annotations.filter(({ content }) => !isStroke(content));
  const objectItems = sortBy(objects, [({ content }) => getContentBounds(content).y]).map(
    (annotation) =>
      createItem(
        'text' in annotation.content ? 'text-outline' : 'image-outline',
        formatMessage(
          {
            id: 'reader.selection.object',
            defaultMessage:
              '{kind, select, note {Note: {excerpt}} text {Text box: {excerpt}} clip {Clip: {excerpt}} other {Picture}}',
          },
          { kind: annotation.content.kind, excerpt: getExcerpt(annotation.content) },
        ),
        [annotation],
      ),
  );
  const allItem = createItem(
    'tool-lasso',
    formatMessage({ id: 'reader.selection.all', defaultMessage: 'Everything on this page' }),
    annotations,
  );
  return (
    <MenuSheet
      title={formatMessage({ id: 'reader.selection.select', defaultMessage: 'Select' })}
      items={[allItem, ...objectItems, ...lineItems]}
      onClose={onClose}
    />
  );
}
