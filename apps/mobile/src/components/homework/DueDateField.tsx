import { useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { FieldLayout, useFieldBoxStyle } from '@/components/common/FieldLayout';
import { Icon } from '@/components/common/Icon';
import { MonthCalendar } from '@/components/common/MonthCalendar';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIntl } from '@/hooks/common/useIntl';
import { useToday } from '@/hooks/common/useToday';
import { spacing } from '@/theme';
import { formatDay } from '@/utils/common/dateFormats';

interface DueDateFieldProps {
  label?: string;
  value: string;
  error?: string;
  onChange: (date: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function DueDateField({
  label: customLabel,
  value,
  error,
  onChange,
  style,
}: DueDateFieldProps) {
  const { formatMessage } = useIntl();
  const label =
    customLabel ?? formatMessage({ id: 'homework.fields.dueDate', defaultMessage: 'Due date' });
  const boxStyle = useFieldBoxStyle({ isInvalid: !!error });
  const [isPicking, setIsPicking] = useState(false);
  const dateText = formatDay(value, useToday());
  return (
    <FieldLayout label={label} error={error} style={style}>
      <Touchable
        aria-label={`${label}: ${dateText}`}
        style={boxStyle}
        onPress={() => setIsPicking(true)}
      >
        <Icon name="calendar-outline" size={20} color={error ? 'error' : 'primary'} />
        <Text style={styles.date}>{dateText}</Text>
        <Icon name="chevron-down" size={18} color="mutedText" />
      </Touchable>
      {isPicking && (
        <Sheet title={label} onClose={() => setIsPicking(false)}>
          <MonthCalendar
            dimsPastDates
            selectedDate={value}
            onSelectDate={(date) => {
              setIsPicking(false);
              onChange(date);
            }}
          />
        </Sheet>
      )}
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1, paddingVertical: spacing.sm },
});
