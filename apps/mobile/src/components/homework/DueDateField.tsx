import { useState } from 'react';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';

import { useToday } from '../../hooks/useToday';
import { createStyles, radii, spacing } from '../../theme';
import { formatDay } from '../../utils/calendarDates';
import { FieldError } from '../FieldError';
import { Icon } from '../Icon';
import { MonthCalendar } from '../MonthCalendar';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface DueDateFieldProps {
  label?: string;
  value: string;
  error?: string;
  onChange: (date: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function DueDateField({
  label = 'Due date',
  value,
  error,
  onChange,
  style,
}: DueDateFieldProps) {
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const dateText = formatDay(value, useToday());
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" color="mutedText">
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${dateText}`}
        style={[styles.box, !!error && styles.invalidBox]}
        onPress={() => {
          Keyboard.dismiss();
          setIsPicking(true);
        }}
      >
        <Icon name="calendar-outline" size={20} color={error ? 'error' : 'primary'} />
        <Text style={styles.date}>{dateText}</Text>
        <Icon name="chevron-down" size={18} color="mutedText" />
      </Touchable>
      <FieldError message={error} />
      {isPicking && (
        <Sheet title={label} onClose={() => setIsPicking(false)}>
          <MonthCalendar
            selectedDate={value}
            onSelectDate={(date) => {
              setIsPicking(false);
              onChange(date);
            }}
          />
        </Sheet>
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
    minHeight: 48,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.error },
  date: { flex: 1 },
}));
