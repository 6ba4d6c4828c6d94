import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import type { TextBox } from '@/database/schema/annotations';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import type { PaneContext } from '@/screens/reader/tools/toolDefinition';
import { doRectsIntersect } from '@/screens/reader/viewport/geometry';
import { PageTarget } from '@/screens/reader/viewport/targets/PageTarget';

import { listFormFields } from './formFields';
import { createBoxInField, LINE_HEIGHT_RATIO } from './textBoxLayout';
import { getFrameStyle } from './TextBoxText';

/** Finding fields reads the whole file into JavaScript, so a larger one waits for the tool. */
const EAGER_READ_MAX_BYTES = 5 * 2 ** 20;

interface FormFieldTargetsProps {
  pane: PaneContext;
  /** The PDF file. */
  path: string;
  pageIndex: number;
  boxes: TextBox[];
  pointsPerUnit: number;
  isToolSelected: boolean;
}

/** The file at a path never changes. */
function useFormFields(path: string, isToolSelected: boolean) {
  const { files } = useAccount().adapters;
  const options = { networkMode: 'always', staleTime: Infinity, retry: false } as const;
  const sizeQuery = useQuery({
    ...options,
    queryKey: ['pdfSize', path],
    queryFn: () => files.getSize(path),
  });
  const sizeBytes = sizeQuery.data ?? 0;
  return useQuery({
    ...options,
    queryKey: ['formFields', path, sizeBytes],
    queryFn: async () => listFormFields(await files.readBytes(path, 0, sizeBytes)),
    enabled: sizeBytes > 0 && (isToolSelected || sizeBytes <= EAGER_READ_MAX_BYTES),
  }).data;
}

/** The middle of the first line, so that a box in one field does not count for the adjacent ones. */
function getFirstLineRect({ x, y, width, fontSize }: TextBox) {
  return { x, y: y + (fontSize * LINE_HEIGHT_RATIO) / 2, width, height: 1 };
}

/** The text fields of a PDF form that have no text box yet. Pressing one starts a box in it. */
export function FormFieldTargets(props: FormFieldTargetsProps) {
  const { formatMessage } = useIntl();
  const { pane, path, pageIndex, boxes, pointsPerUnit, isToolSelected } = props;
  const fields = useFormFields(path, isToolSelected)?.[pageIndex] ?? [];
  return fields.map(({ rect, name, isMultiline }, index) =>
    boxes.some((box) => doRectsIntersect(getFirstLineRect(box), rect)) ? null : (
      <PageTarget
        key={index}
        pageIndex={pageIndex}
        rect={rect}
        label={formatMessage(
          { id: 'reader.textBox.field', defaultMessage: 'Fill in {name}' },
          { name },
        )}
        style={[
          styles.field,
          getFrameStyle(rect, pointsPerUnit),
          { height: rect.height * pointsPerUnit },
        ]}
        onPress={() => {
          const box = createBoxInField(rect, isMultiline, pane.toolSettings.getState().text);
          pane.textBoxes.openDraft(pageIndex, box);
        }}
      >
        {null}
      </PageTarget>
    ),
  );
}

const styles = StyleSheet.create({
  field: { backgroundColor: 'rgba(37, 99, 235, 0.1)' },
});
