import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { AppTextInput } from '../../src/components/AppTextInput';
import { IconButton } from '../../src/components/IconButton';
import { SPACING } from '../../src/constants/theme.constants';
import { isCalendarDate, toLocalNoon } from '../../src/domain/dates';
import type { CalendarDate } from '../../src/domain/types';
import type { DatePickerProps } from '../../src/services/controls.service';
import { createKeyboardProps } from './keyboardProps';
import { MonthGrid } from './MonthGrid';

export const DATE_INPUT_LABEL = 'Day as YYYY-MM-DD';

/** An inline calendar, with a text field for distant dates. */
export function DatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  const [month, setMonth] = useState(() => toLocalNoon(value));

  function selectDate(date: CalendarDate) {
    onSelect(date);
    onDismiss();
  }

  return (
    <View
      role="group"
      aria-label="Calendar"
      style={styles.picker}
      {...createKeyboardProps({ Escape: onDismiss })}
    >
      <View style={styles.header}>
        <AppText variant="title" style={styles.monthName}>
          {format(month, 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon={faChevronLeft}
          label="Previous month"
          color="accent"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={faChevronRight}
          label="Next month"
          color="accent"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <MonthGrid month={month} selectedDate={value} onSelect={selectDate} />
      <AppTextInput
        aria-label={DATE_INPUT_LABEL}
        placeholder="Or type YYYY-MM-DD"
        onChangeText={text => isCalendarDate(text) && selectDate(text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  monthName: { flex: 1, paddingLeft: SPACING.sm },
});
