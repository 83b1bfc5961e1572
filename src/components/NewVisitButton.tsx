import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, RADII, SPACING } from '../constants/theme.constants';
import { useStartVisit } from '../hooks/useStartVisit';
import { Button } from './Button';

/** The space above the tab bar that content leaves for the button. */
export const NEW_VISIT_BUTTON_CLEARANCE = 88;

/** Floats above the tab bar, at the bottom right of its parent. */
export function NewVisitButton() {
  const { startVisit } = useStartVisit();
  const tabBarHeight = useBottomTabBarHeight();
  return (
    <Button
      label="New visit"
      icon={faPlus}
      onPress={startVisit}
      style={[styles.button, { bottom: tabBarHeight + SPACING.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    borderRadius: RADII.full,
    boxShadow: FLOATING_SHADOW,
  },
});
