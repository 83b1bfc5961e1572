import {
  getLogCounts,
  listVisitYears,
} from '../db/repositories/log.repository';
import { useLogQuery } from './useLogQuery';

export function useLogCounts() {
  return useLogQuery(['counts'], getLogCounts);
}

export function useVisitYears() {
  return useLogQuery(['years'], listVisitYears);
}
