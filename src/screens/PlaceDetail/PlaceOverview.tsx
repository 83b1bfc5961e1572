import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PlaceMiniMap } from '../../components/PlaceMiniMap';
import { ScoreSummary } from '../../components/ScoreSummary';
import { GroupTitle, ScreenTitle, SectionTitle } from '../../components/Titles';
import { SPACING } from '../../constants/theme.constants';
import { formatFullAddress, formatVisitCount } from '../../domain/places';
import type {
  PlaceSummary,
  RankedDish,
  VisitWithDishes,
} from '../../domain/types';
import { BestDishes } from './BestDishes';
import { VisitRow } from './VisitRow';

interface PlaceOverviewProps {
  place: PlaceSummary;
  dishes: RankedDish[];
  matchedVisits: VisitWithDishes[];
}

export function PlaceOverview({
  place,
  dishes,
  matchedVisits,
}: PlaceOverviewProps) {
  const address = formatFullAddress(place);
  return (
    <View style={styles.overview}>
      <View>
        <ScreenTitle>{place.name}</ScreenTitle>
        {address !== null && (
          <AppText color="textMuted" selectable>
            {address}
          </AppText>
        )}
      </View>
      {matchedVisits.length > 0 && (
        <Card
          hasRows
          color="accentSoft"
          role="group"
          aria-label="From your search"
        >
          <GroupTitle>From your search</GroupTitle>
          {matchedVisits.map(visit => (
            <VisitRow key={visit.id} visit={visit} />
          ))}
        </Card>
      )}
      <PlaceMiniMap place={place} />
      <Card>
        <ScoreSummary scores={place.scores} />
      </Card>
      {dishes.length > 0 && <BestDishes placeId={place.id} dishes={dishes} />}
      <SectionTitle>{formatVisitCount(place.visitCount)}</SectionTitle>
      {place.visitCount === 0 && (
        <AppText color="textMuted">
          Your next visit here will appear in this list.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
});
