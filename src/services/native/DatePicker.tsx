import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { toCalendarDate, toLocalNoon } from '../../domain/dates';
import type { DatePickerProps } from '../controls.service';

function DateDialog({ value, onSelect, onDismiss }: DatePickerProps) {
  const selectDate = useEffectEvent(onSelect);
  const dismiss = useEffectEvent(onDismiss);

  // Opening again resets the dialog's selection, so new callbacks must not rerun this.
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      onValueChange: (_event, date) => {
        selectDate(toCalendarDate(date));
        dismiss();
      },
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value]);

  return null;
}

function InlineCalendar({ value, onSelect }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalNoon(value)}
      onValueChange={(_event, date) => onSelect(toCalendarDate(date))}
      style={styles.calendar}
    />
  );
}

export const DatePicker = Platform.OS === 'ios' ? InlineCalendar : DateDialog;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
