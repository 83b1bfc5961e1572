import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme.constants';
import { Divider } from './Divider';
import { layoutStyles } from './layoutStyles';

interface RowListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'keyExtractor' | 'ListEmptyComponent'
> {
  ref?: Ref<FlashListRef<Item>>;
  renderRow: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
  /** The query of a paged list, which loads its next page near the end. */
  pagedQuery?: {
    hasNextPage: boolean;
    isFetching: boolean;
    fetchNextPage: () => unknown;
  };
  /** Defaults to clearing the home indicator. */
  bottomPadding?: number;
  /** For rows that draw their own gutters, such as swipeable rows. */
  hasFullWidthRows?: boolean;
}

/** Leaves room under a search field in the header for its first results. */
const SEARCH_FIELD_MARGIN = 160;

/** Edge-to-edge Android does not resize the window for the keyboard. */
function KeyboardScrollView(props: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView {...props} bottomOffset={SEARCH_FIELD_MARGIN} />
  );
}

function InsetDivider() {
  return (
    <View style={layoutStyles.gutters}>
      <Divider />
    </View>
  );
}

/** A virtualised list of hairline-divided rows. */
export function RowList<Item>({
  renderRow,
  header,
  pagedQuery,
  bottomPadding,
  hasFullWidthRows = false,
  ...listProps
}: RowListProps<Item>) {
  const insets = useSafeAreaInsets();

  function loadNextPage() {
    // Fetching a page during a refetch would cancel it and keep stale rows.
    if (pagedQuery?.hasNextPage && !pagedQuery.isFetching) {
      pagedQuery.fetchNextPage();
    }
  }

  return (
    <View style={[layoutStyles.fill, layoutStyles.column]}>
      <FlashList
        {...listProps}
        renderItem={({ item, index }) => (
          <View style={!hasFullWidthRows && layoutStyles.gutters}>
            {renderRow(item, index)}
          </View>
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={layoutStyles.gutters}
        ItemSeparatorComponent={InsetDivider}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1.5}
        // By default FlashList keeps its position, which hides a row inserted at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        renderScrollComponent={KeyboardScrollView}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingBottom: bottomPadding ?? insets.bottom + SPACING.lg,
        }}
      />
    </View>
  );
}
