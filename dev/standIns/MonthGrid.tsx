import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { Touchable } from '../../src/components/Touchable';
import { MIN_TOUCH_SIZE, RADII } from '../../src/constants/theme.constants';
import { useTheme } from '../../src/contexts/ThemeContext';
import { getToday, toCalendarDate } from '../../src/domain/dates';
import type { CalendarDate } from '../../src/domain/types';

interface MonthGridProps {
  month: Date;
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const DAY_DIAMETER = 36;

/** Each day is a button labelled like "5 March 2024". */
export function MonthGrid({ month, selectedDate, onSelect }: MonthGridProps) {
  const { colors } = useTheme();
  const start = startOfMonth(month);
  const days = eachDayOfInterval({ start, end: endOfMonth(month) });
  const skippedWeekdays = WEEKDAY_NAMES.slice(0, getISODay(start) - 1);

  function renderDay(day: Date) {
    const date = toCalendarDate(day);
    const isSelected = date === selectedDate;
    const unselectedColor = date === getToday() ? 'accent' : 'text';
    return (
      <Touchable
        key={date}
        aria-label={format(day, 'd MMMM yyyy')}
        onPress={() => onSelect(date)}
        style={[styles.cell, styles.dayCell]}
      >
        <View
          style={[styles.day, isSelected && { backgroundColor: colors.accent }]}
        >
          <AppText color={isSelected ? 'onAccent' : unselectedColor} isCentered>
            {day.getDate()}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      {WEEKDAY_NAMES.map(name => (
        <View key={name} style={styles.cell}>
          <AppText variant="overline" color="textMuted">
            {name}
          </AppText>
        </View>
      ))}
      {skippedWeekdays.map(name => (
        <View key={name} style={styles.cell} />
      ))}
      {days.map(renderDay)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', alignItems: 'center', justifyContent: 'center' },
  dayCell: { height: MIN_TOUCH_SIZE },
  day: {
    width: DAY_DIAMETER,
    height: DAY_DIAMETER,
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
