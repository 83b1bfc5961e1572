import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useEntitlement } from '../../../contexts/EntitlementContext';
import { useServices } from '../../../contexts/ServicesContext';

/** Returns to the blocked action after a purchase, a restore or a store event grants Pro. */
export function useCloseWhenPro() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { haptics } = useServices();
  const { isPro } = useEntitlement();

  useEffect(() => {
    if (isPro && isFocused) {
      haptics.playFeedback('success');
      navigation.goBack();
    }
  }, [haptics, isFocused, isPro, navigation]);
}
