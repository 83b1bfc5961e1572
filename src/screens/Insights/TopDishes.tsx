import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { ScoreRing } from '../../components/ScoreRing';
import { SectionTitle } from '../../components/Titles';
import { formatDishCaption } from '../../domain/insights';
import type { RankedDish } from '../../domain/types';

const MAX_ROW_COUNT = 5;

export function TopDishes({ dishes }: { dishes: RankedDish[] }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle>
        {dishes.length < MAX_ROW_COUNT
          ? 'Top dishes'
          : `Top ${MAX_ROW_COUNT} dishes`}
      </SectionTitle>
      <Card hasRows={dishes.length > 0}>
        {dishes.length === 0 && (
          <AppText color="textMuted">
            No dishes in this year. Add a dish to a visit to see it ranked here.
          </AppText>
        )}
        {dishes.slice(0, MAX_ROW_COUNT).map((dish, index) => (
          <Fragment key={`${dish.placeId} ${dish.name}`}>
            {index > 0 && <Divider />}
            <ListRow
              title={dish.name}
              caption={formatDishCaption(dish)}
              leading={
                <AppText
                  variant="section"
                  color={index === 0 ? 'accent' : 'textMuted'}
                  style={styles.rank}
                >
                  {index + 1}
                </AppText>
              }
              trailing={<ScoreRing scores={dish.scores} size="small" />}
              onPress={() =>
                navigation.navigate('VisitDetail', {
                  visitId: dish.latestVisitId,
                })
              }
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 16 },
});
