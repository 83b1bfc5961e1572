import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme.constants';
import { BottomBar } from './BottomBar';
import { layoutStyles } from './layoutStyles';

interface ScrollScreenProps extends PropsWithChildren {
  /** Actions pinned below the content. */
  footer?: ReactNode;
}

/** The body of a stack screen that has no text input. */
export function ScrollScreen({ footer, children }: ScrollScreenProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.xl + (footer ? 0 : insets.bottom);
  return (
    <View style={layoutStyles.fill}>
      <ScrollView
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
