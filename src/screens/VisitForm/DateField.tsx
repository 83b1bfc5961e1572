import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../constants/theme.constants';
import { useServices } from '../../contexts/ServicesContext';
import { useToday } from '../../contexts/TodayContext';
import { formatRelativeDate } from '../../domain/dates';
import type { CalendarDate } from '../../domain/types';

interface DateFieldProps {
  date: CalendarDate;
  error: string | undefined;
  onChange: (date: CalendarDate) => void;
}

export function DateField({ date, error, onChange }: DateFieldProps) {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatRelativeDate(date, useToday());

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Icon icon={faCalendarDay} />
        <AppText aria-hidden style={styles.label}>
          Date
        </AppText>
        <Chip
          label={dateText}
          aria-label={`Date, ${dateText}`}
          aria-expanded={isPickerOpen}
          tone={isPickerOpen ? 'selected' : 'onCard'}
          onPress={togglePicker}
        />
      </View>
      <ErrorMessage message={error} />
      {isPickerOpen && (
        <DatePicker
          value={date}
          onSelect={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
