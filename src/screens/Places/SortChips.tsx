import { View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import type { PlaceSort } from '../../domain/search';

const SORT_OPTIONS: { sort: PlaceSort; label: string }[] = [
  { sort: 'recent', label: 'Recent' },
  { sort: 'topRated', label: 'Top rated' },
  { sort: 'mostVisited', label: 'Most visited' },
  { sort: 'name', label: 'A–Z' },
];

interface SortChipsProps {
  selectedSort: PlaceSort;
  onSelect: (sort: PlaceSort) => void;
}

export function SortChips({ selectedSort, onSelect }: SortChipsProps) {
  return (
    <View role="radiogroup" aria-label="Sort places">
      <ChipRow>
        {SORT_OPTIONS.map(({ sort, label }) => (
          <Chip
            key={sort}
            role="radio"
            aria-checked={sort === selectedSort}
            label={label}
            tone={sort === selectedSort ? 'selected' : 'neutral'}
            onPress={() => onSelect(sort)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
