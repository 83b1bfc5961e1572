import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.constants';
import { formatPlaceCaption } from '../domain/places';
import type { PlaceSummary } from '../domain/types';
import { usePlaceList } from '../hooks/usePlaces';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { QueryView } from './QueryView';
import { RowList } from './RowList';
import { SearchField } from './SearchField';
import { GroupTitle } from './Titles';

interface PlacePickerProps {
  header: ReactNode;
  /** Shown when there is no place to choose. */
  emptyMessage: string;
  excludedPlaceId?: string;
  onSelect: (place: PlaceSummary) => void;
  /** If set, a search with no match offers to add the search text as a place. */
  onAddPlace?: (name: string) => void;
}

/** A searchable list of the user's places, last visited first. */
export function PlacePicker({
  header,
  emptyMessage,
  excludedPlaceId,
  onSelect,
  onAddPlace,
}: PlacePickerProps) {
  const [searchText, setSearchText] = useState('');
  const query = usePlaceList({
    sort: 'recent',
    searchText,
    searchScope: 'place',
  });
  const places = query.isError
    ? []
    : query.data?.filter(place => place.id !== excludedPlaceId);
  const typedName = searchText.trim();

  function renderNoPlaces() {
    return (
      <View style={styles.empty}>
        <AppText color="textMuted" isCentered>
          {typedName ? 'None of your places matches.' : emptyMessage}
        </AppText>
        {onAddPlace && typedName !== '' && (
          <Button
            variant="secondary"
            icon={faPlus}
            label={`Add “${typedName}”`}
            onPress={() => onAddPlace(typedName)}
          />
        )}
      </View>
    );
  }

  return (
    <RowList
      data={places}
      pagedQuery={query}
      keyExtractor={place => place.id}
      header={
        <View style={styles.header}>
          {header}
          <GroupTitle>Your places</GroupTitle>
          <SearchField
            label="Search your places"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      }
      renderRow={place => (
        <ListRow
          title={place.name}
          caption={formatPlaceCaption(place)}
          trailing={<Icon icon={faChevronRight} size={12} />}
          onPress={() => onSelect(place)}
        />
      )}
      ListEmptyComponent={<QueryView query={query}>{renderNoPlaces}</QueryView>}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  empty: { gap: SPACING.md, padding: SPACING.lg },
});
