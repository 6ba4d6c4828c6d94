import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIntl } from '@/hooks/common/useIntl';
import { useToolSettings } from '@/hooks/reader/useToolSettings';
import { HIGHLIGHTER_OPACITY } from '@/screens/reader/ink/strokeDrawing';
import { PAGE_COLOR } from '@/screens/reader/pages/PaperBackground';
import { ColorSwatch } from '@/screens/reader/tools/ColorSwatch';
import { listInkColors, listInkWidths } from '@/screens/reader/tools/inkOptions';
import type { ToolOptionsProps } from '@/screens/reader/tools/toolDefinition';
import type { InkSettings, InkTool } from '@/services/reader/toolSettings/toolSettings';
import { createStyles, LARGE_FONT_SCALE, radii, spacing } from '@/theme';

/** In page units. */
const SAMPLE_VIEW_BOX = '0 0 1500 800';
const SAMPLE_PATH = 'M300 480 C 500 160 640 260 750 400 S 1000 640 1200 320';

function StrokeSample({ tool, color, width }: InkSettings & { tool: InkTool }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.sample}>
      <Svg width="100%" height="100%" viewBox={SAMPLE_VIEW_BOX}>
        <Path
          d={SAMPLE_PATH}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
          strokeOpacity={tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1}
        />
      </Svg>
    </View>
  );
}

export function PenOptions(props: ToolOptionsProps) {
  return <InkOptionsPanel {...props} tool="pen" />;
}

export function HighlighterOptions(props: ToolOptionsProps) {
  return <InkOptionsPanel {...props} tool="highlighter" />;
}

function InkOptionsPanel({ tool, pane, inks }: ToolOptionsProps & { tool: InkTool }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const settings = useToolSettings((current) => current);
  const ink = inks[tool];
  return (
    <>
      <View
        role="radiogroup"
        aria-label={formatMessage({ id: 'reader.ink.color', defaultMessage: 'Colour' })}
        style={styles.colors}
      >
        {listInkColors(tool).map(({ label, value: color }) => (
          <ColorSwatch
            key={label.id}
            label={formatMessage(label)}
            color={color}
            isSelected={color === ink.color}
            onPress={() => inks.updateInk(tool, { color })}
          />
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label={formatMessage({ id: 'reader.ink.width', defaultMessage: 'Thickness' })}
        style={styles.widths}
      >
        {listInkWidths(tool).map(({ label, value: width }) => (
          <Touchable
            key={label.id}
            role="radio"
            aria-checked={width === ink.width}
            style={[styles.width, width === ink.width && styles.selectedWidth]}
            onPress={() => inks.updateInk(tool, { width })}
          >
            <StrokeSample tool={tool} color={ink.color} width={width} />
            <Text
              variant="label"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={LARGE_FONT_SCALE}
              color={width === ink.width ? 'primary' : 'text'}
            >
              {formatMessage(label)}
            </Text>
          </Touchable>
        ))}
      </View>
      {settings.hasSeenStylus && (
        <SettingsGroup>
          <SwitchRow
            icon="finger-print-outline"
            label={formatMessage({
              id: 'reader.tools.fingerDrawing',
              defaultMessage: 'Draw with a finger',
            })}
            description={formatMessage({
              id: 'reader.tools.fingerDrawingHint',
              defaultMessage: 'When off, only a stylus writes and fingers turn pages.',
            })}
            isOn={settings.allowsFingerDrawing}
            onChange={(allowsFingerDrawing) => pane.toolSettings.setState({ allowsFingerDrawing })}
          />
        </SettingsGroup>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  colors: { flexDirection: 'row', justifyContent: 'space-between' },
  widths: { flexDirection: 'row', gap: spacing.sm },
  width: {
    flex: 1,
    gap: spacing.xs,
    padding: 6,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedWidth: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  sample: { height: 52, borderRadius: radii.md, backgroundColor: PAGE_COLOR },
}));
