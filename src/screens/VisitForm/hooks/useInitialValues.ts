import { getDraft } from '../../../db/repositories/draft.repository';
import { getPlace } from '../../../db/repositories/place.repository';
import { getVisit } from '../../../db/repositories/visit.repository';
import type { VisitPlace } from '../../../domain/types';
import { useInitialRead } from '../../../hooks/useInitialRead';

/** A stored draft is always resumed: starting a visit has already offered to discard it. */
export function useInitialNewVisit(visitPlace: VisitPlace) {
  return useInitialRead(async database => {
    const draft = await getDraft(database);
    const place =
      visitPlace.kind === 'new'
        ? visitPlace.place
        : await getPlace(database, visitPlace.placeId);
    return {
      draftValues: draft?.values ?? null,
      placeName: place?.name ?? null,
    };
  });
}

export function useInitialVisit(visitId: string) {
  return useInitialRead(database => getVisit(database, visitId));
}
