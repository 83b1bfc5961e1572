import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { EmptyState } from '../components/EmptyState';
import { QueryView } from '../components/QueryView';
import { RankedDishRow } from '../components/RankedDishRow';
import { RowList } from '../components/RowList';
import { ScreenTitle } from '../components/Titles';
import { SPACING } from '../constants/theme.constants';
import { formatOverallScore } from '../domain/scores';
import { formatCount, joinCaption } from '../domain/text';
import type { RankedDish } from '../domain/types';
import { usePlaceDishes } from '../hooks/usePlaces';
import type { ScreenProps } from '../navigation/types';

function formatServingHistory({
  servingCount,
  latestScores,
}: RankedDish): string {
  return servingCount === 1
    ? 'Eaten once'
    : joinCaption([
        `Eaten ${formatCount(servingCount, 'time')}`,
        `last scored ${formatOverallScore(latestScores)}`,
      ]);
}

export function PlaceDishesScreen({ route }: ScreenProps<'PlaceDishes'>) {
  const query = usePlaceDishes(route.params.placeId);
  return (
    <QueryView query={query}>
      {dishes =>
        dishes[0] === undefined ? (
          <EmptyState
            icon={faUtensils}
            title="No dishes yet"
            message="Add dishes to a visit and the best ones will be ranked here."
          />
        ) : (
          <RowList
            data={dishes}
            keyExtractor={dish => dish.name}
            header={
              <View style={styles.header}>
                <ScreenTitle>{dishes[0].placeName}</ScreenTitle>
                <AppText color="textMuted">
                  {formatCount(dishes.length, 'dish', 'dishes')}, best first
                </AppText>
              </View>
            }
            renderRow={(dish, index) => (
              <RankedDishRow
                dish={dish}
                rank={index + 1}
                caption={formatServingHistory(dish)}
              />
            )}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
