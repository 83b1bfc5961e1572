import { View } from 'react-native';
import { layoutStyles } from '../../components/layoutStyles';
import { NewVisitButton } from '../../components/NewVisitButton';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { LockedMap } from './LockedMap';
import { YearMap } from './YearMap';

export function MapScreen() {
  const { isPro } = useEntitlement();
  return (
    <View style={layoutStyles.fill}>
      {isPro ? <YearMap /> : <LockedMap />}
      <NewVisitButton />
    </View>
  );
}
