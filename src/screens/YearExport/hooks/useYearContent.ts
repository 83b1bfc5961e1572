import { getYearContent } from '../../../db/repositories/insights.repository';
import { useLogQuery } from '../../../hooks/useLogQuery';

export function useYearContent(year: number) {
  return useLogQuery(
    ['yearContent', year],
    database => getYearContent(database, year),
    { keepsPreviousData: true },
  );
}
