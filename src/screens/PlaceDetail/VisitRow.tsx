import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ListRow } from '../../components/ListRow';
import { ScoreRing } from '../../components/ScoreRing';
import { formatFullDate } from '../../domain/dates';
import { calculateAverageScores } from '../../domain/scores';
import { joinCaption } from '../../domain/text';
import type { VisitWithDishes } from '../../domain/types';

function UnmemoizedVisitRow({ visit }: { visit: VisitWithDishes }) {
  const navigation = useNavigation();
  const dishNames = visit.dishes.map(dish => dish.name).join(', ');
  return (
    <ListRow
      title={formatFullDate(visit.date)}
      caption={joinCaption([
        dishNames || 'No dishes',
        visit.companion && `with ${visit.companion}`,
      ])}
      trailing={
        <ScoreRing scores={calculateAverageScores(visit.dishes)} size="small" />
      }
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
    />
  );
}

/** Memoised, because the list re-renders on each page load and change of focus. */
export const VisitRow = memo(UnmemoizedVisitRow);
