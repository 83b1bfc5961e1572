import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { DeletedState } from '../../components/DeletedState';
import { HeaderActions, HeaderButton } from '../../components/HeaderActions';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { RowList } from '../../components/RowList';
import { SPACING } from '../../constants/theme.constants';
import type { PlaceSummary } from '../../domain/types';
import { useConfirmedPlaceDeletion } from '../../hooks/useConfirmedPlaceDeletion';
import { usePlace, usePlaceDishes } from '../../hooks/usePlaces';
import { useStartVisit } from '../../hooks/useStartVisit';
import { usePlaceVisits, useVisitsById } from '../../hooks/useVisits';
import type { ScreenProps } from '../../navigation/types';
import { combineQueries } from '../../utils/combineQueries';
import { PlaceOverview } from './PlaceOverview';
import { VisitRow } from './VisitRow';

export function PlaceDetailScreen({
  navigation,
  route,
}: ScreenProps<'PlaceDetail'>) {
  const { placeId, matchedVisitIds = [] } = route.params;
  const visitsQuery = usePlaceVisits(placeId);
  const query = combineQueries({
    place: usePlace(placeId),
    dishes: usePlaceDishes(placeId),
    matchedVisits: useVisitsById(placeId, matchedVisitIds),
    visits: visitsQuery,
  });
  const { startVisit } = useStartVisit();
  const deletePlace = useConfirmedPlaceDeletion(() => navigation.popToTop());

  function renderActions(place: PlaceSummary) {
    return (
      <HeaderActions>
        <IconButton
          icon={faTrashCan}
          label="Delete place"
          onPress={() => deletePlace(place)}
        />
        <HeaderButton
          label="Edit"
          onPress={() => navigation.navigate('EditPlace', { placeId })}
        />
      </HeaderActions>
    );
  }

  return (
    <QueryView query={query}>
      {({ place, dishes, matchedVisits, visits }) =>
        place === null ? (
          <DeletedState recordName="place" />
        ) : (
          <>
            {renderActions(place)}
            <RowList
              data={visits}
              pagedQuery={visitsQuery}
              keyExtractor={visit => visit.id}
              bottomPadding={SPACING.lg}
              header={
                <PlaceOverview
                  place={place}
                  dishes={dishes}
                  matchedVisits={matchedVisits}
                />
              }
              renderRow={visit => <VisitRow visit={visit} />}
            />
            <BottomBar>
              <Button
                label="New visit here"
                icon={faPlus}
                onPress={() => startVisit(placeId)}
              />
            </BottomBar>
          </>
        )
      }
    </QueryView>
  );
}
