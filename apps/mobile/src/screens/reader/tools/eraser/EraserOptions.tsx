import { OptionCards } from '@/components/common/OptionCards';
import { useIntl } from '@/hooks/common/useIntl';
import { useToolSettings } from '@/hooks/reader/useToolSettings';
import type { ToolOptionsProps } from '@/screens/reader/tools/toolDefinition';

export function EraserOptions({ pane }: ToolOptionsProps) {
  const { formatMessage } = useIntl();
  const selectedMode = useToolSettings(({ eraserMode }) => eraserMode);
  return (
    <OptionCards
      label={formatMessage({ id: 'reader.eraser.mode', defaultMessage: 'What the eraser removes' })}
      options={[
        {
          value: 'partial',
          icon: 'tool-eraser',
          label: formatMessage({
            id: 'reader.eraser.partial',
            defaultMessage: 'Only what it touches',
          }),
        },
        {
          value: 'stroke',
          icon: 'tool-stroke',
          label: formatMessage({ id: 'reader.eraser.stroke', defaultMessage: 'Whole stroke' }),
        },
      ]}
      value={selectedMode}
      onChange={(eraserMode) => pane.toolSettings.setState({ eraserMode })}
    />
  );
}
