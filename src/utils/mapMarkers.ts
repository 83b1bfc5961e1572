import { keyBy } from 'es-toolkit/array';
import type { MapItem, PlaceLocation } from '../domain/clusters';
import { formatVisitCount } from '../domain/places';
import { formatOverallScore } from '../domain/scores';
import { formatCount, formatInteger } from '../domain/text';
import type { PlaceSummary } from '../domain/types';
import type { MapMarker } from '../services/map.service';

/** A place's marker has the id of the place. */
export function getMarkerId(item: MapItem<PlaceLocation>): string {
  return item.kind === 'place' ? item.place.id : `cluster-${item.clusterId}`;
}

export function toMarker(item: MapItem, year: number | null): MapMarker {
  const position = { id: getMarkerId(item), coordinates: item.coordinates };
  if (item.kind === 'cluster') {
    return {
      ...position,
      kind: 'cluster',
      text: formatInteger(item.placeCount),
      accessibilityLabel: `Group of ${formatCount(item.placeCount, 'place')}`,
    };
  }
  const { name, scores, visitCount } = item.place;
  const score = formatOverallScore(scores);
  const visits = formatVisitCount(visitCount);
  return {
    ...position,
    kind: 'score',
    text: score,
    accessibilityLabel: `${name}, ${scores ? `score ${score}` : 'no scores'}`,
    callout: {
      title: name,
      description: year === null ? visits : `${visits} in ${year}`,
    },
  };
}

/** Omits a place until `summaries` includes it. */
export function createMarkers(
  items: MapItem<PlaceLocation>[],
  summaries: PlaceSummary[],
  year: number | null,
): MapMarker[] {
  const summariesById = keyBy(summaries, summary => summary.id);
  return items.flatMap(item => {
    if (item.kind === 'cluster') {
      return toMarker(item, year);
    }
    const place = summariesById[item.place.id];
    return place ? toMarker({ ...item, place }, year) : [];
  });
}
