import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme.constants';
import { BottomBar } from './BottomBar';
import { layoutStyles } from './layoutStyles';

interface ScrollScreenProps extends PropsWithChildren {
  ref?: Ref<ScrollView>;
  isScrollEnabled?: boolean;
  /** Actions pinned below the content. */
  footer?: ReactNode;
}

/** The body of a stack screen that has no text input. */
export function ScrollScreen({
  ref,
  isScrollEnabled = true,
  footer,
  children,
}: ScrollScreenProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.xl + (footer ? 0 : insets.bottom);
  return (
    <View style={layoutStyles.fill}>
      <ScrollView
        ref={ref}
        // Lets a hardware keyboard scroll content that has no controls.
        tabIndex={0}
        scrollEnabled={isScrollEnabled}
        contentContainerStyle={[
          layoutStyles.column,
          layoutStyles.gutters,
          layoutStyles.scrollContent,
          { paddingBottom },
        ]}
      >
        {children}
      </ScrollView>
      {footer ? <BottomBar>{footer}</BottomBar> : null}
    </View>
  );
}
