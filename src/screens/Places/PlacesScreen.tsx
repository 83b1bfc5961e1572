import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NewVisitButton } from '../../components/NewVisitButton';
import { QueryView } from '../../components/QueryView';
import { useLogCounts } from '../../hooks/useLog';
import { EmptyPlaces } from './EmptyPlaces';
import { PlaceList } from './PlaceList';

export function PlacesScreen() {
  const countsQuery = useLogCounts();
  const insets = useSafeAreaInsets();
  return (
    <QueryView query={countsQuery}>
      {counts =>
        counts.placeCount === 0 ? (
          <EmptyPlaces />
        ) : (
          <View style={[styles.screen, { paddingTop: insets.top }]}>
            <PlaceList counts={counts} />
            <NewVisitButton />
          </View>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
