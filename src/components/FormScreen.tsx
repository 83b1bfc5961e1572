import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme.constants';
import { BottomBar } from './BottomBar';
import { layoutStyles } from './layoutStyles';

/** Leaves room under the focused field for its error or suggestions. */
const FOCUSED_FIELD_MARGIN = MIN_TOUCH_SIZE + SPACING.lg;

interface FormScreenProps extends PropsWithChildren {
  footer: ReactNode;
}

/** The body of a stack screen that keeps the focused field and `footer` above the keyboard. */
export function FormScreen({ footer, children }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={layoutStyles.fill}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + FOCUSED_FIELD_MARGIN}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          layoutStyles.column,
          layoutStyles.gutters,
          layoutStyles.scrollContent,
          styles.content,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <BottomBar>{footer}</BottomBar>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
});
