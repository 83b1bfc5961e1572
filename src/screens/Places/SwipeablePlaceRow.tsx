import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useEffect, useRef, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { PlaceRow } from '../../components/PlaceRow';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/theme.constants';
import { useTheme } from '../../contexts/ThemeContext';
import type { PlaceListItem } from '../../domain/search';
import { SearchMatchLine } from './SearchMatchLine';

const ACTIONS = [
  {
    name: 'newVisit',
    label: 'New visit',
    icon: faPlus,
    fill: 'text',
    content: 'background',
  },
  {
    name: 'delete',
    label: 'Delete',
    icon: faTrashCan,
    fill: 'error',
    content: 'onAccent',
  },
] as const;

const ACCESSIBILITY_ACTIONS = ACTIONS.map(({ name, label }) => ({
  name,
  label,
}));

interface SwipeablePlaceRowProps {
  place: PlaceListItem;
  /** The list's open row, which closes when another opens. */
  openRowRef: RefObject<SwipeableMethods | null>;
  onOpen: () => void;
  onNewVisit: () => void;
  onDelete: () => void;
}

export function SwipeablePlaceRow({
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

  function runAction(actionName: string) {
    rowRef.current?.close();
    if (actionName === 'newVisit') {
      onNewVisit();
    } else if (actionName === 'delete') {
      onDelete();
    }
  }

  function renderActions() {
    // Screen readers reach these through the row's accessibility actions.
    return (
      <View aria-hidden style={styles.actions}>
        {ACTIONS.map(({ name, label, icon, fill, content }) => (
          <Touchable
            key={name}
            tabIndex={-1}
            onPress={() => runAction(name)}
            style={[styles.action, { backgroundColor: colors[fill] }]}
          >
            <Icon icon={icon} color={content} />
            <AppText
              variant="captionStrong"
              color={content}
              allowFontScaling={false}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    );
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
          onPress={onOpen}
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

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
