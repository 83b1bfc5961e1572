import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { NEW_VISIT_BUTTON_CLEARANCE } from '../../components/NewVisitButton';
import { QueryView } from '../../components/QueryView';
import { RowList } from '../../components/RowList';
import { SearchField } from '../../components/SearchField';
import { ScreenTitle } from '../../components/Titles';
import { SPACING } from '../../constants/theme.constants';
import type { LogCounts } from '../../db/repositories/log.repository';
import type { PlaceListItem, PlaceSort } from '../../domain/search';
import { formatCount, joinCaption } from '../../domain/text';
import { useConfirmedPlaceDeletion } from '../../hooks/useConfirmedPlaceDeletion';
import { usePlaceList } from '../../hooks/usePlaces';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useStartVisit } from '../../hooks/useStartVisit';
import { DraftBanner } from './DraftBanner';
import { SortChips } from './SortChips';
import { SwipeablePlaceRow } from './SwipeablePlaceRow';

function renderNoResults() {
  return (
    <EmptyState
      icon={faMagnifyingGlass}
      title="No matches"
      message="Try a place, a town, a dish, a person or a word from your notes."
    />
  );
}

export function PlaceList({ counts }: { counts: LogCounts }) {
  const navigation = useNavigation();
  const tabBarHeight = useBottomTabBarHeight();
  const [searchText, setSearchText] = useState('');
  const [sort, setSort] = useState<PlaceSort>('recent');
  const query = usePlaceList({ sort, searchText, searchScope: 'log' });
  const { startVisit } = useStartVisit();
  const openPlace = useStableCallback((place: PlaceListItem) =>
    navigation.navigate('PlaceDetail', {
      placeId: place.id,
      matchedVisitIds: place.matches.flatMap(match => match.visitId ?? []),
    }),
  );
  const startVisitAtPlace = useStableCallback((place: PlaceListItem) =>
    startVisit(place.id),
  );
  const deletePlace = useStableCallback(useConfirmedPlaceDeletion());
  const openRowRef = useRef<SwipeableMethods>(null);
  const listRef = useRef<FlashListRef<PlaceListItem>>(null);
  useScrollToTop(listRef);

  return (
    <RowList
      ref={listRef}
      data={query.isError ? [] : query.data}
      pagedQuery={query}
      keyExtractor={place => place.id}
      hasFullWidthRows
      bottomPadding={tabBarHeight + NEW_VISIT_BUTTON_CLEARANCE}
      header={
        <View style={styles.header}>
          <View>
            <ScreenTitle>Places</ScreenTitle>
            <AppText variant="caption" color="textMuted">
              {joinCaption([
                formatCount(counts.placeCount, 'place'),
                formatCount(counts.visitCount, 'visit'),
              ])}
            </AppText>
          </View>
          <DraftBanner />
          <View style={styles.filters}>
            <SearchField
              label="Search places, dishes, people, notes"
              value={searchText}
              onChangeText={setSearchText}
            />
            <SortChips selectedSort={sort} onSelect={setSort} />
          </View>
        </View>
      }
      renderRow={place => (
        <SwipeablePlaceRow
          place={place}
          openRowRef={openRowRef}
          onOpen={openPlace}
          onNewVisit={startVisitAtPlace}
          onDelete={deletePlace}
        />
      )}
      ListEmptyComponent={
        <QueryView query={query}>{renderNoResults}</QueryView>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.md },
  filters: { gap: SPACING.sm },
});
