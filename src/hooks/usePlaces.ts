import { listRankedDishes } from '../db/repositories/dish.repository';
import {
  deletePlace,
  getPlace,
  mergePlace,
  updatePlace,
} from '../db/repositories/place.repository';
import { listPlaces } from '../db/repositories/placeList.repository';
import { createPlaceFilter } from '../db/scoreQueries';
import type { PlaceListOptions } from '../domain/search';
import type { PlaceInput } from '../domain/types';
import { useInitialRead } from './useInitialRead';
import { useLogMutation, useLogQuery, usePagedLogQuery } from './useLogQuery';

export function usePlaceList(options: PlaceListOptions) {
  return usePagedLogQuery(
    ['places', options],
    (database, page) => listPlaces(database, options, page),
    { keepsPreviousData: true },
  );
}

export function usePlace(placeId: string) {
  return useLogQuery(['place', placeId], database =>
    getPlace(database, placeId),
  );
}

export function useInitialPlace(placeId: string) {
  return useInitialRead(database => getPlace(database, placeId));
}

/** Resolves to [] for a null `placeId`, which stands for a place that is not saved yet. */
export function usePlaceDishes(placeId: string | null) {
  return useLogQuery(['placeDishes', placeId], async database =>
    placeId === null
      ? []
      : listRankedDishes(database, createPlaceFilter(placeId)),
  );
}

export function useUpdatePlace() {
  return useLogMutation(
    (database, { placeId, input }: { placeId: string; input: PlaceInput }) =>
      updatePlace(database, placeId, input),
  );
}

export function useDeletePlace() {
  return useLogMutation(deletePlace);
}

export function useMergePlace(sourceId: string) {
  return useLogMutation((database, targetId: string) =>
    mergePlace(database, sourceId, targetId),
  );
}
