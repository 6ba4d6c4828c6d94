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
import { useIntl } from '@/hooks/common/useIntl';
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
  const { formatMessage } = useIntl();
  const { background, textStyle } = useReadingPreferences();
  const { hasLargeText } = useLayout();
  const { colors } = readingThemes[background];
  const sampleColors = { backgroundColor: colors.background, borderColor: colors.border };
  return (
    <View aria-hidden style={[styles.sample, hasLargeText && styles.tallSample, sampleColors]}>
      <Text style={[textStyle, { color: colors.text }]}>
        {formatMessage({
          id: 'reader.settings.sample',
          defaultMessage: 'The quick brown fox jumps over the lazy dog, and then takes a long nap.',
        })}
      </Text>
    </View>
  );
}

function BackgroundPicker() {
  const { formatMessage } = useIntl();
  const preferences = useReadingPreferences();
  const { primary, border } = useTheme().colors;
  return (
    <View
      role="radiogroup"
      aria-label={formatMessage({ id: 'reader.settings.background', defaultMessage: 'Background' })}
      style={styles.options}
    >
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
              {formatMessage(label)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ReadingSettingsSheet({ onClose }: { onClose: () => void }) {
  const { formatMessage, formatNumber } = useIntl();
  const { updatePreferences, ...preferences } = useReadingPreferences();
  return (
    <Sheet
      title={formatMessage({ id: 'reader.settings.title', defaultMessage: 'Reading settings' })}
      subtitle={formatMessage({
        id: 'reader.settings.subtitle',
        defaultMessage: 'Only for your account on this device',
      })}
      onClose={onClose}
    >
      <TextSample />
      <BackgroundPicker />
      <View
        role="radiogroup"
        aria-label={formatMessage({ id: 'reader.settings.font', defaultMessage: 'Font' })}
        style={styles.options}
      >
        {FONT_OPTIONS.map(({ font, label }) => (
          <Chip
            key={font}
            label={formatMessage(label)}
            isSelected={font === preferences.font}
            onPress={() => updatePreferences({ font })}
          />
        ))}
      </View>
      <SettingsGroup>
        <StepperRow
          icon="text-outline"
          label={formatMessage({ id: 'reader.settings.fontSize', defaultMessage: 'Text size' })}
          increaseLabel={formatMessage({
            id: 'reader.settings.increaseFontSize',
            defaultMessage: 'Increase text size',
          })}
          decreaseLabel={formatMessage({
            id: 'reader.settings.decreaseFontSize',
            defaultMessage: 'Decrease text size',
          })}
          options={FONT_SIZES}
          value={preferences.fontSize}
          onChange={(fontSize) => updatePreferences({ fontSize })}
        />
        <StepperRow
          icon="reorder-four-outline"
          label={formatMessage({
            id: 'reader.settings.lineSpacing',
            defaultMessage: 'Line spacing',
          })}
          increaseLabel={formatMessage({
            id: 'reader.settings.increaseLineSpacing',
            defaultMessage: 'Increase line spacing',
          })}
          decreaseLabel={formatMessage({
            id: 'reader.settings.decreaseLineSpacing',
            defaultMessage: 'Decrease line spacing',
          })}
          options={LINE_SPACINGS}
          value={preferences.lineSpacing}
          formatValue={(lineSpacing) => formatNumber(lineSpacing, { minimumFractionDigits: 1 })}
          onChange={(lineSpacing) => updatePreferences({ lineSpacing })}
        />
        <StepperRow
          icon="speedometer-outline"
          label={formatMessage({ id: 'reader.settings.speechRate', defaultMessage: 'Voice speed' })}
          increaseLabel={formatMessage({
            id: 'reader.settings.increaseSpeechRate',
            defaultMessage: 'Increase voice speed',
          })}
          decreaseLabel={formatMessage({
            id: 'reader.settings.decreaseSpeechRate',
            defaultMessage: 'Decrease voice speed',
          })}
          options={SPEECH_RATES}
          value={preferences.speechRate}
          formatValue={formatRate}
          onChange={(speechRate) => updatePreferences({ speechRate })}
        />
      </SettingsGroup>
      <Button
        label={formatMessage({ id: 'reader.settings.reset', defaultMessage: 'Reset' })}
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
