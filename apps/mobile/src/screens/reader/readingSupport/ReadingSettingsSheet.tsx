import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { formatRate } from '@/components/media/playback/playbackRates';
import { DEFAULT_READING_PREFERENCES } from '@/database/reader/readingPreferenceRepository';
import { useLayout } from '@/hooks/common/useLayout';
import { useReadingPreferences } from '@/hooks/reader/useReadingPreferences';
import { LARGE_FONT_SCALE, radii, readingThemes, spacing, useTheme } from '@/theme';

import {
  BACKGROUND_OPTIONS,
  FONT_OPTIONS,
  FONT_SIZES,
  LINE_SPACINGS,
  SPEECH_RATES,
} from './readingOptions';
import { StepperRow } from './StepperRow';

function TextSample() {
  const { background, textStyle } = useReadingPreferences();
  const { hasLargeText } = useLayout();
  const { colors } = readingThemes[background];
  const sampleColors = { backgroundColor: colors.background, borderColor: colors.border };
  return (
    <View aria-hidden style={[styles.sample, hasLargeText && styles.tallSample, sampleColors]}>
      <Text style={[textStyle, { color: colors.text }]}>
        The quick brown fox jumps over the lazy dog, and then takes a long nap.
      </Text>
    </View>
  );
}

function BackgroundPicker() {
  const preferences = useReadingPreferences();
  const { primary, border } = useTheme().colors;
  return (
    <View role="radiogroup" aria-label="Background" style={styles.options}>
      {BACKGROUND_OPTIONS.map(({ background, label }) => {
        const { colors } = readingThemes[background];
        const isSelected = background === preferences.background;
        const borderColor = isSelected ? primary : border;
        return (
          <Touchable
            key={background}
            role="radio"
            aria-checked={isSelected}
            style={[styles.swatch, { backgroundColor: colors.background, borderColor }]}
            onPress={() => preferences.updatePreferences({ background })}
          >
            {isSelected && <Icon name="checkmark" size={18} fixedColor={colors.text} />}
            <Text
              variant="label"
              maxFontSizeMultiplier={LARGE_FONT_SCALE}
              style={{ color: colors.text }}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ReadingSettingsSheet({ onClose }: { onClose: () => void }) {
  const { updatePreferences, ...preferences } = useReadingPreferences();
  return (
    <Sheet
      title="Reading settings"
      subtitle="Only for your account on this device"
      onClose={onClose}
    >
      <TextSample />
      <BackgroundPicker />
      <View role="radiogroup" aria-label="Font" style={styles.options}>
        {FONT_OPTIONS.map(({ font, label }) => (
          <Chip
            key={font}
            label={label}
            isSelected={font === preferences.font}
            onPress={() => updatePreferences({ font })}
          />
        ))}
      </View>
      <SettingsGroup>
        <StepperRow
          icon="text-outline"
          label="Text size"
          options={FONT_SIZES}
          value={preferences.fontSize}
          onChange={(fontSize) => updatePreferences({ fontSize })}
        />
        <StepperRow
          icon="reorder-four-outline"
          label="Line spacing"
          options={LINE_SPACINGS}
          value={preferences.lineSpacing}
          formatValue={(lineSpacing) => lineSpacing.toFixed(1)}
          onChange={(lineSpacing) => updatePreferences({ lineSpacing })}
        />
        <StepperRow
          icon="speedometer-outline"
          label="Voice speed"
          options={SPEECH_RATES}
          value={preferences.speechRate}
          formatValue={formatRate}
          onChange={(speechRate) => updatePreferences({ speechRate })}
        />
      </SettingsGroup>
      <Button
        label="Reset"
        variant="link"
        onPress={() => updatePreferences(DEFAULT_READING_PREFERENCES)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the buttons under the finger while the text size changes.
  sample: {
    height: 120,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  tallSample: { height: 152 },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  swatch: {
    flexGrow: 1,
    flexBasis: 96,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 52,
    borderRadius: radii.lg,
    borderWidth: 2,
  },
});
