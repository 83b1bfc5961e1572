import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, type PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme.constants';
import { layoutStyles } from './layoutStyles';

/** The scrolling body of a tab, clear of the status bar and the tab bar. */
export function TabScreen({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <View style={[layoutStyles.fill, { paddingTop: insets.top }]}>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[
          layoutStyles.column,
          layoutStyles.gutters,
          layoutStyles.scrollContent,
          { paddingTop: SPACING.md, paddingBottom: tabBarHeight + SPACING.xl },
        ]}
      >
        {children}
      </ScrollView>
    </View>
  );
}
