import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { AppState } from 'react-native';
import { getToday } from '../domain/dates';
import type { CalendarDate } from '../domain/types';
import { useRequiredContext } from './useRequiredContext';

const TodayContext = createContext<CalendarDate | null>(null);

/** Updates at midnight, and on returning to the foreground, since a suspended app runs no timers. */
export function TodayProvider({ children }: PropsWithChildren) {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function updateToday() {
      setToday(getToday());
      clearTimeout(timer);
      timer = setTimeout(
        updateToday,
        differenceInMilliseconds(startOfTomorrow(), new Date()),
      );
    }

    updateToday();
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
