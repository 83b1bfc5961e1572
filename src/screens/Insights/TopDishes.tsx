import { Fragment } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { RankedDishRow } from '../../components/RankedDishRow';
import { SectionTitle } from '../../components/Titles';
import { formatDishCaption } from '../../domain/insights';
import type { RankedDish } from '../../domain/types';

const MAX_ROW_COUNT = 5;

export function TopDishes({ dishes }: { dishes: RankedDish[] }) {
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
            <RankedDishRow
              dish={dish}
              rank={index + 1}
              caption={formatDishCaption(dish)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
