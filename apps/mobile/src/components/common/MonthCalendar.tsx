import dayjs from 'dayjs';
import { createContext, use } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { useIntl } from '@/hooks/common/useIntl';
import { useToday } from '@/hooks/common/useToday';
import { createStyles, radii, spacing, useTheme, type Tone } from '@/theme';
import { capitalizeDate, formatDate } from '@/utils/common/dateFormats';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DayMarks {
  /** One dot each. */
  tones: Tone[];
  /** What the dots mean, for screen readers. */
  label: string;
}

interface MonthCalendarProps {
  /** The calendar shows this date's month whenever the date changes. */
  selectedDate: string;
  onSelectDate: (date: string) => void;
  /** Receives the first date of the month that is now shown. */
  onMonthChange?: (monthStartDate: string) => void;
  marksByDate?: Record<string, DayMarks>;
  /** Past dates stay selectable, so that the form can say why it rejects one. */
  dimsPastDates?: boolean;
}

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const MAX_FONT_SCALE = 1.4;

// The library memoizes its days and passes them only its own props.
const DayContext = createContext<(MonthCalendarProps & { today: string }) | null>(null);

interface MonthHeaderProps {
  month: { getTime(): number };
  addMonth: (monthCount: number) => void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps) {
  const styles = useStyles();
  const { firstWeekdayIndex, formatMessage } = useIntl();
  // The library keeps dates in UTC.
  const monthDate = new Date(month.getTime()).toISOString().slice(0, 10);
  const title = capitalizeDate(formatDate(monthDate, 'month'));
  const weekdayNames = Array.from({ length: 7 }, (_, index) =>
    formatDate(dayjs().day(firstWeekdayIndex + index), 'weekday'),
  );
  return (
    <View>
      <View style={styles.row}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="chevron-back"
          label={formatMessage({
            id: 'common.calendar.previousMonth',
            defaultMessage: 'Previous month',
          })}
          onPress={() => addMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label={formatMessage({ id: 'common.calendar.nextMonth', defaultMessage: 'Next month' })}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weekdayNames.map((name) => (
          <Text
            key={name}
            variant="captionStrong"
            color="mutedText"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {name}
          </Text>
        ))}
      </View>
    </View>
  );
}

function DayCell({ date }: { date?: DateData }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { colors } = useTheme();
  const calendar = use(DayContext);
  if (!date || !calendar) return null;
  const { dateString, day } = date;
  const isSelected = dateString === calendar.selectedDate;
  const isToday = dateString === calendar.today;
  const marks = calendar.marksByDate?.[dateString];
  const isDimmed = calendar.dimsPastDates && dateString < calendar.today;
  const label = [
    formatDate(dateString, 'fullDate'),
    isToday && formatMessage({ id: 'common.calendar.today', defaultMessage: 'today' }),
    isDimmed && formatMessage({ id: 'common.calendar.past', defaultMessage: 'in the past' }),
    marks?.label,
  ];
  const plainColor = isDimmed ? 'mutedText' : 'text';
  const unselectedColor = isToday ? 'primary' : plainColor;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label.filter(Boolean).join(', ')}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
      onPress={() => calendar.onSelectDate(dateString)}
    >
      <Text
        variant={isSelected || isToday ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isDimmed && styles.pastDayNumber}
      >
        {day}
      </Text>
      <View style={styles.dots}>
        {marks?.tones.map((tone, index) => (
          <View
            key={index}
            style={[styles.dot, { backgroundColor: colors[isSelected ? 'onPrimary' : tone] }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

export function MonthCalendar(props: MonthCalendarProps) {
  const styles = useStyles();
  const today = useToday();
  const { firstWeekdayIndex } = useIntl();
  return (
    <DayContext value={{ ...props, today }}>
      <Calendar
        hideExtraDays
        firstDay={firstWeekdayIndex}
        initialDate={props.selectedDate}
        theme={CALENDAR_THEME}
        style={styles.calendar}
        customHeader={MonthHeader}
        dayComponent={DayCell}
        onMonthChange={({ dateString }) => props.onMonthChange?.(`${dateString.slice(0, 7)}-01`)}
      />
    </DayContext>
  );
}

const useStyles = createStyles((colors) => ({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginStart: spacing.xs },
  weekday: { flex: 1, paddingVertical: spacing.sm },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 1,
    paddingTop: 2,
    borderRadius: radii.lg,
  },
  pastDayNumber: { textDecorationLine: 'line-through' },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: 3, height: 5 },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
}));
