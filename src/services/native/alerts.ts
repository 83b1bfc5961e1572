import { Alert, Platform, type AlertButton } from 'react-native';
import type { AlertService } from '../alert.service';

export const alertService: AlertService = {
  showAlert({ title, message, actions = [], dismissLabel }) {
    return new Promise(resolve => {
      const dismissButton: AlertButton = {
        text: dismissLabel,
        style: 'cancel',
        onPress: () => resolve(null),
      };
      const actionButtons = actions.map<AlertButton>((action, index) => ({
        text: action.label,
        style: action.isDestructive ? 'destructive' : 'default',
        isPreferred: index === actions.length - 1 && !action.isDestructive,
        onPress: () => resolve(action.id),
      }));
      // The primary action is the top button on iOS, and the last on Android.
      if (Platform.OS === 'ios') {
        actionButtons.reverse();
      }
      Alert.alert(title, message, [dismissButton, ...actionButtons], {
        cancelable: true,
        onDismiss: () => resolve(null),
      });
    });
  },
};
