import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme.constants';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The native header has a fixed height. */
const MAX_HEADER_FONT_SCALE = 1.3;

interface HeaderActionsProps extends PropsWithChildren {
  side?: 'left' | 'right';
}

/** Renders `children` in the screen's native header. */
export function HeaderActions({
  side = 'right',
  children,
}: HeaderActionsProps) {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    const optionName = side === 'left' ? 'headerLeft' : 'headerRight';
    const renderActions = () => <View style={styles.actions}>{children}</View>;
    navigation.setOptions({ [optionName]: renderActions });
    return () => navigation.setOptions({ [optionName]: undefined });
  }, [navigation, side, children]);

  return null;
}

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function HeaderButton({
  label,
  onPress,
  isDisabled,
}: HeaderButtonProps) {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppText
        variant="bodyStrong"
        color="accent"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
