import { useToday } from '../contexts/TodayContext';
import { formatRelativeDate } from '../domain/dates';
import { formatPlaceCaption } from '../domain/places';
import type { PlaceSummary } from '../domain/types';
import { AppText } from './AppText';
import { ListRow, type ListRowProps } from './ListRow';
import { ScoreRing } from './ScoreRing';

interface PlaceRowProps extends Omit<
  ListRowProps,
  'title' | 'caption' | 'leading'
> {
  place: PlaceSummary;
}

/** `trailing` defaults to the date of the last visit. */
export function PlaceRow({ place, ...rowProps }: PlaceRowProps) {
  const today = useToday();
  return (
    <ListRow
      title={place.name}
      caption={formatPlaceCaption(place)}
      leading={<ScoreRing scores={place.scores} />}
      trailing={
        place.lastVisitDate !== null && (
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.3}
          >
            {formatRelativeDate(place.lastVisitDate, today)}
          </AppText>
        )
      }
      {...rowProps}
    />
  );
}
