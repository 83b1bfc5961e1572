import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { DelayedSpinner } from '../../components/DelayedSpinner';
import { ErrorMessage } from '../../components/ErrorMessage';
import { layoutStyles } from '../../components/layoutStyles';
import { PlaceFields } from '../../components/PlaceFields';
import {
  FLOATING_SHADOW,
  RADII,
  SPACING,
} from '../../constants/theme.constants';
import { useTheme } from '../../contexts/ThemeContext';
import { getCoordinates, getStreetRegion } from '../../domain/places';
import { WORLD_REGION } from '../../domain/regions';
import type { ScreenProps } from '../../navigation/types';
import { useLastMapRegion } from './hooks/useLastMapRegion';
import { usePickerForm } from './hooks/usePickerForm';
import { PickerMap } from './PickerMap';

export function PickOnMapScreen({
  route: { params },
}: ScreenProps<'PickOnMap'>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const lastRegion = useLastMapRegion();
  const { form, setPin, lookupStatus } = usePickerForm(params);
  const pin = getCoordinates(form.values);
  const savedPin = getCoordinates(form.initialValues);

  if (lastRegion.isPending) {
    return <DelayedSpinner />;
  }
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      // The keyboard covers the home indicator, which the form already clears.
      keyboardVerticalOffset={-insets.bottom}
      style={layoutStyles.fill}
    >
      <PickerMap
        initialRegion={
          savedPin
            ? getStreetRegion(savedPin)
            : (lastRegion.data ?? WORLD_REGION)
        }
        pin={pin}
        lookupStatus={lookupStatus}
        onDropPin={setPin}
      />
      <View
        style={[
          layoutStyles.column,
          styles.form,
          {
            backgroundColor: colors.background,
            paddingBottom: insets.bottom + SPACING.md,
          },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.fields}
        >
          <PlaceFields form={form} isCompact />
        </ScrollView>
        <ErrorMessage
          message={
            form.submitCount > 0 && !pin
              ? 'Tap the map to drop a pin first'
              : undefined
          }
        />
        <Button
          label={params.purpose === 'addPin' ? 'Save pin' : 'Use this place'}
          onPress={form.submitForm}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  form: {
    flexShrink: 1,
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
  },
  fields: { flexGrow: 0 },
});
