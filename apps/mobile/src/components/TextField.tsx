import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { createStyles, fontFamilies, MAX_FONT_SCALE, radii, spacing, useTheme } from '../theme';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where the placeholder already names the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <Text variant="label" color="mutedText">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        {icon && <Icon name={icon} size={20} color="mutedText" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.mutedText}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error && (
        <Text variant="caption" color="mutedText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gap,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingVertical: spacing.sm,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  multilineInput: { paddingTop: spacing.gap, textAlignVertical: 'top' },
}));
