import { use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { createStyles, fontFamilies, MAX_FONT_SCALE, spacing, useTheme } from '@/theme';

import { FieldLayout, useFieldBoxStyle } from './FieldLayout';
import { Icon, type IconName } from './Icon';
import { IsCoveredContext } from './overlay/coveredContext';

// A native input gives up the focus, and closes the keyboard, only when it is not editable.
const COVERED_PROPS = { editable: false, tabIndex: -1 } as const;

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
  const isCovered = use(IsCoveredContext);
  const boxStyle = useFieldBoxStyle({ isFocused, isInvalid: !!error });
  return (
    <FieldLayout
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      style={containerStyle}
    >
      <View style={[boxStyle, styles.box]}>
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
          {...(isCovered && COVERED_PROPS)}
        />
        {trailing}
      </View>
    </FieldLayout>
  );
}

const useStyles = createStyles((colors) => ({
  box: { paddingEnd: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingVertical: spacing.sm,
    paddingStart: 0,
    paddingEnd: spacing.sm,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  multilineInput: { paddingTop: spacing.gap, textAlignVertical: 'top' },
}));
