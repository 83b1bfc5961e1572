import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { FormScreen } from '../components/FormScreen';
import { PlaceFields } from '../components/PlaceFields';
import { useContinueWithPlace } from '../hooks/useContinueWithPlace';
import { useDiscardGuard } from '../hooks/useLeaveGuard';
import { usePlaceForm } from '../hooks/usePlaceForm';
import type { ScreenProps } from '../navigation/types';

export function AddPlaceScreen({ route }: ScreenProps<'AddPlace'>) {
  const form = usePlaceForm(
    { name: route.params?.name },
    useContinueWithPlace(),
  );
  useDiscardGuard(form.dirty);
  return (
    <FormScreen
      footer={<Button label="Use this place" onPress={form.submitForm} />}
    >
      <PlaceFields form={form} isNameFocused />
      <AppText variant="caption" color="textMuted">
        Only the name is needed. You can pin the place on the map later.
      </AppText>
    </FormScreen>
  );
}
