import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ScreenTitle } from '../../components/Titles';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme.constants';
import { formatFullDate } from '../../domain/dates';
import type { VisitWithDishes } from '../../domain/types';

export function VisitHeading({ visit }: { visit: VisitWithDishes }) {
  const navigation = useNavigation();

  function openPlace() {
    navigation.navigate(
      'PlaceDetail',
      { placeId: visit.placeId },
      { pop: true },
    );
  }

  return (
    <View style={styles.heading}>
      <Touchable role="link" onPress={openPlace} style={styles.placeLink}>
        <AppText variant="bodyStrong" color="accent" style={styles.text}>
          {visit.placeName}
        </AppText>
        <Icon icon={faChevronRight} size={10} color="accent" />
      </Touchable>
      <ScreenTitle>{formatFullDate(visit.date)}</ScreenTitle>
      {visit.companion !== null && (
        <Card style={styles.companion}>
          <Icon icon={faUserGroup} size={14} color="text" />
          <AppText variant="captionStrong" style={styles.text}>
            {visit.companion}
          </AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  placeLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.sm,
    paddingVertical: SPACING.md,
  },
  text: { flexShrink: 1 },
  companion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
