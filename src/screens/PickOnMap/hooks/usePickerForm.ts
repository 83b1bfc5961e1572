import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useServices } from '../../../contexts/ServicesContext';
import { getChangedText } from '../../../domain/geocoding';
import { getCoordinates } from '../../../domain/places';
import type { PlaceInput } from '../../../domain/types';
import { useContinueWithPlace } from '../../../hooks/useContinueWithPlace';
import { useFailureAlert } from '../../../hooks/useFailureAlert';
import { useDiscardGuard } from '../../../hooks/useLeaveGuard';
import { usePlaceForm } from '../../../hooks/usePlaceForm';
import { useUpdatePlace } from '../../../hooks/usePlaces';
import type { RootStackParamList } from '../../../navigation/types';
import { usePinSuggestions } from './usePinSuggestions';

export type PickerParams = RootStackParamList['PickOnMap'];

/** The picker's form, whose submission depends on `params.purpose`. */
export function usePickerForm(params: PickerParams) {
  const navigation =
    useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { haptics } = useServices();
  const continueWithPlace = useContinueWithPlace();
  const showFailureAlert = useFailureAlert();
  const { mutateAsync: savePlace } = useUpdatePlace();
  const form = usePlaceForm(
    params.purpose === 'newVisit' ? {} : params.place,
    submitPlace,
  );
  const { setPin, lookupStatus, typedText } = usePinSuggestions(form);
  const leaveScreen = useDiscardGuard(
    Object.values(getChangedText(typedText, form.initialValues)).some(Boolean),
  );

  async function savePin(placeId: string, place: PlaceInput) {
    try {
      await savePlace({ placeId, input: place });
      haptics.playFeedback('success');
      leaveScreen(navigation.goBack);
    } catch {
      showFailureAlert('Couldn’t save the pin');
    }
  }

  async function submitPlace(place: PlaceInput): Promise<void> {
    if (!getCoordinates(place)) {
      return;
    }
    switch (params.purpose) {
      case 'newVisit':
        return continueWithPlace(place);
      case 'editPlace':
        return leaveScreen(() =>
          navigation.popTo('EditPlace', {
            placeId: params.placeId,
            pickedPlace: place,
          }),
        );
      case 'addPin':
        return savePin(params.placeId, place);
    }
  }

  return { form, setPin, lookupStatus };
}
