import { memo, useEffect, useRef, type RefObject } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { layoutStyles } from '../../components/layoutStyles';
import { PlaceRow } from '../../components/PlaceRow';
import { useTheme } from '../../contexts/ThemeContext';
import type { PlaceListItem } from '../../domain/search';
import { useStableCallback } from '../../hooks/useStableCallback';
import { ACCESSIBILITY_ACTIONS, RowActions } from './RowActions';
import { SearchMatchLine } from './SearchMatchLine';

interface SwipeablePlaceRowProps {
  place: PlaceListItem;
  /** The list's open row, which closes when another opens. */
  openRowRef: RefObject<SwipeableMethods | null>;
  onOpen: (place: PlaceListItem) => void;
  onNewVisit: (place: PlaceListItem) => void;
  onDelete: (place: PlaceListItem) => void;
}

function UnmemoizedSwipeablePlaceRow({
  place,
  openRowRef,
  onOpen,
  onNewVisit,
  onDelete,
}: SwipeablePlaceRowProps) {
  const { colors } = useTheme();
  const rowRef = useRef<SwipeableMethods>(null);

  // FlashList recycles this component for other places.
  useEffect(() => {
    if (openRowRef.current === rowRef.current) {
      rowRef.current?.reset();
    }
  }, [openRowRef, place.id]);

  function closeOtherRow() {
    if (openRowRef.current !== rowRef.current) {
      openRowRef.current?.close();
      openRowRef.current = rowRef.current;
    }
  }

  const runAction = useStableCallback((actionName: string) => {
    rowRef.current?.close();
    if (actionName === 'newVisit') {
      onNewVisit(place);
    } else if (actionName === 'delete') {
      onDelete(place);
    }
  });

  function renderActions() {
    return <RowActions onAction={runAction} />;
  }

  return (
    <Swipeable
      ref={rowRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableWillOpen={closeOtherRow}
    >
      <View
        style={[layoutStyles.gutters, { backgroundColor: colors.background }]}
      >
        <PlaceRow
          place={place}
          onPress={() => onOpen(place)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={event =>
            runAction(event.nativeEvent.actionName)
          }
        >
          {place.matches.map(match => (
            <SearchMatchLine key={match.field + match.text} match={match} />
          ))}
        </PlaceRow>
      </View>
    </Swipeable>
  );
}

/** Memoised, because the list re-renders on each keystroke, page load and change of focus. */
export const SwipeablePlaceRow = memo(UnmemoizedSwipeablePlaceRow);
