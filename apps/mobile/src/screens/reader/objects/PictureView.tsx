import type { Picture } from '@/database/schema/annotations';
import { useIntl } from '@/hooks/common/useIntl';

import { AnnotationImage } from './AnnotationImage';

export function PictureView({ content }: { content: Picture }) {
  const { formatMessage } = useIntl();
  const label = formatMessage({ id: 'reader.picture.label', defaultMessage: 'Picture' });
  return <AnnotationImage fileKey={content.fileKey} label={label} />;
}
