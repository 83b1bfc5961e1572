import { faCodeMerge } from '@fortawesome/free-solid-svg-icons/faCodeMerge';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ErrorMessage } from '../../components/ErrorMessage';
import { FormScreen } from '../../components/FormScreen';
import { MenuRow } from '../../components/MenuRow';
import { PlaceFields } from '../../components/PlaceFields';
import { GroupTitle } from '../../components/Titles';
import { SAVE_FAILURE_MESSAGE } from '../../constants/messages.constants';
import { useServices } from '../../contexts/ServicesContext';
import { formatCoordinates, getCoordinates } from '../../domain/places';
import type { PlaceInput, PlaceSummary } from '../../domain/types';
import { useDiscardGuard } from '../../hooks/useLeaveGuard';
import { toPlaceFormValues, usePlaceForm } from '../../hooks/usePlaceForm';
import { useUpdatePlace } from '../../hooks/usePlaces';

interface EditPlaceFormProps {
  place: PlaceSummary;
  /** The latest result of Pick on map. */
  pickedPlace: PlaceInput | undefined;
}

export function EditPlaceForm({ place, pickedPlace }: EditPlaceFormProps) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const update = useUpdatePlace();
  const form = usePlaceForm(place, async input =>
    update.mutate({ placeId: place.id, input }, { onSuccess: finishEditing }),
  );
  const leaveScreen = useDiscardGuard(form.dirty);
  const { values, setValues } = form;
  const pin = getCoordinates(values);

  useEffect(() => {
    if (pickedPlace) {
      setValues(toPlaceFormValues(pickedPlace));
    }
  }, [pickedPlace, setValues]);

  function finishEditing() {
    haptics.playFeedback('success');
    leaveScreen(navigation.goBack);
  }

  function openMap() {
    navigation.navigate('PickOnMap', {
      purpose: 'editPlace',
      placeId: place.id,
      place: values,
    });
  }

  return (
    <FormScreen
      footer={
        <>
          <ErrorMessage
            message={update.isError ? SAVE_FAILURE_MESSAGE : undefined}
          />
          <Button
            label="Save place"
            isBusy={update.isPending}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <PlaceFields form={form} />
      <GroupTitle>Map</GroupTitle>
      <Card hasRows>
        <MenuRow
          icon={faLocationDot}
          label={pin ? 'Move pin' : 'Pick on map'}
          detail={pin ? formatCoordinates(pin) : 'Not on the map yet'}
          onPress={openMap}
        />
        {pin && (
          <>
            <Divider />
            <MenuRow
              icon={faXmark}
              label="Remove pin"
              onPress={() =>
                setValues({ ...values, latitude: null, longitude: null })
              }
            />
          </>
        )}
      </Card>
      <GroupTitle>Logged twice?</GroupTitle>
      <Card hasRows>
        <MenuRow
          icon={faCodeMerge}
          label="Merge into another place"
          detail={form.dirty ? 'Save your changes first' : 'Keeps every visit'}
          isDisabled={form.dirty}
          onPress={() =>
            navigation.navigate('MergePlace', { placeId: place.id })
          }
        />
      </Card>
    </FormScreen>
  );
}
