import { PlacePicker } from '../components/PlacePicker';
import { ScreenTitle } from '../components/Titles';
import type { ScreenProps } from '../navigation/types';

export function MoveVisitScreen({
  navigation,
  route,
}: ScreenProps<'MoveVisit'>) {
  const { visitId, placeId } = route.params;
  return (
    <PlacePicker
      header={<ScreenTitle>Where was it?</ScreenTitle>}
      excludedPlaceId={placeId}
      emptyMessage="You have no other place."
      onSelect={({ id, name }) =>
        navigation.popTo('EditVisit', { visitId, chosenPlace: { id, name } })
      }
    />
  );
}
