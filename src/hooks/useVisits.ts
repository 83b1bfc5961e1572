import {
  createVisit,
  deleteVisit,
  getVisit,
  listPlaceVisits,
  listRecentCompanions,
  listVisitsById,
  updateVisit,
} from '../db/repositories/visit.repository';
import type { VisitInput, VisitPlace } from '../domain/types';
import { useLogMutation, useLogQuery, usePagedLogQuery } from './useLogQuery';

export function useVisit(visitId: string) {
  return useLogQuery(['visit', visitId], database =>
    getVisit(database, visitId),
  );
}

export function usePlaceVisits(placeId: string) {
  return usePagedLogQuery(['placeVisits', placeId], (database, page) =>
    listPlaceVisits(database, placeId, page),
  );
}

export function useVisitsById(placeId: string, visitIds: string[]) {
  return useLogQuery(['visitsById', placeId, visitIds], async database =>
    visitIds.length === 0 ? [] : listVisitsById(database, placeId, visitIds),
  );
}

export function useRecentCompanions() {
  return useLogQuery(['recentCompanions'], listRecentCompanions);
}

export function useCreateVisit(place: VisitPlace) {
  return useLogMutation((database, input: VisitInput) =>
    createVisit(database, place, input),
  );
}

export function useUpdateVisit(visitId: string, placeId: string) {
  return useLogMutation((database, input: VisitInput) =>
    updateVisit(database, visitId, placeId, input),
  );
}

export function useDeleteVisit() {
  return useLogMutation(deleteVisit);
}
