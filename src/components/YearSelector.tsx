import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { StyleSheet, View } from 'react-native';
import { FLOATING_SHADOW, RADII } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';
import { useToday } from '../contexts/TodayContext';
import { getYear } from '../domain/dates';
import { useVisitYears } from '../hooks/useLog';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface YearSelectorProps {
  /** Null is "All years". */
  year: number | null;
  onSelectYear: (year: number) => void;
  /** If set, "All years" follows the latest year. */
  onSelectAllYears?: () => void;
  isFloating?: boolean;
  isDisabled?: boolean;
}

/** Steps through the current year and the years that have visits. */
export function YearSelector({
  year,
  onSelectYear,
  onSelectAllYears,
  isFloating = false,
  isDisabled = false,
}: YearSelectorProps) {
  const { colors } = useTheme();
  const { data: visitYears = [] } = useVisitYears();
  const years = [getYear(useToday()), ...visitYears];
  const earlierYears = years.filter(other => year === null || other < year);
  const laterYears = years.filter(other => year !== null && other > year);
  const isAllYearsNext =
    year !== null && laterYears.length === 0 && !!onSelectAllYears;

  return (
    <View
      style={[
        styles.selector,
        isFloating && styles.floating,
        { backgroundColor: isFloating ? colors.elevated : colors.surface },
      ]}
    >
      <IconButton
        icon={faChevronLeft}
        size={13}
        color="text"
        label="Previous year"
        isDisabled={isDisabled || earlierYears.length === 0}
        onPress={() => onSelectYear(Math.max(...earlierYears))}
      />
      <AppText
        variant="bodyStrong"
        aria-live="polite"
        maxFontSizeMultiplier={1.4}
      >
        {year ?? 'All years'}
      </AppText>
      <IconButton
        icon={faChevronRight}
        size={13}
        color="text"
        label={isAllYearsNext ? 'All years' : 'Next year'}
        isDisabled={isDisabled || (laterYears.length === 0 && !isAllYearsNext)}
        onPress={
          isAllYearsNext
            ? onSelectAllYears
            : () => onSelectYear(Math.min(...laterYears))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.full,
  },
  floating: { boxShadow: FLOATING_SHADOW },
});
