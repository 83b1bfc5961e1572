import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip, ChipRow } from '../../components/Chip';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme.constants';
import { formatOverallScore } from '../../domain/scores';
import { formatCount } from '../../domain/text';
import type { RankedDish } from '../../domain/types';

const CHIP_COUNT = 5;

interface BestDishesProps {
  placeId: string;
  dishes: RankedDish[];
}

export function BestDishes({ placeId, dishes }: BestDishesProps) {
  const navigation = useNavigation();

  function openAllDishes() {
    navigation.navigate('PlaceDishes', { placeId });
  }

  return (
    <View>
      <View style={styles.heading}>
        <AppText role="heading" variant="section" style={styles.title}>
          Best dishes here
        </AppText>
        <Touchable
          aria-label="See all dishes"
          onPress={openAllDishes}
          style={styles.link}
        >
          <AppText variant="bodyStrong" color="accent">
            See all
          </AppText>
        </Touchable>
      </View>
      <ChipRow>
        {dishes.slice(0, CHIP_COUNT).map(dish => {
          const score = formatOverallScore(dish.scores);
          return (
            <Chip
              key={dish.name}
              aria-label={`${dish.name}, ${score}, eaten ${formatCount(dish.servingCount, 'time')}`}
              label={dish.name}
              detail={score}
              note={`×${dish.servingCount}`}
              onPress={openAllDishes}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
