import { getYearInsights } from '../../../db/repositories/insights.repository';
import { useLogQuery } from '../../../hooks/useLogQuery';

export function useYearInsights(year: number) {
  return useLogQuery(
    ['insights', year],
    database => getYearInsights(database, year),
    { keepsPreviousData: true },
  );
}
