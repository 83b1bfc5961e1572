import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { RankedDish } from '../domain/types';
import { AppText } from './AppText';
import { ListRow } from './ListRow';
import { ScoreRing } from './ScoreRing';

interface RankedDishRowProps {
  dish: RankedDish;
  /** Counts from 1. */
  rank: number;
  caption: string;
}

/** Opens the latest visit at which `dish` was eaten. */
export function RankedDishRow({ dish, rank, caption }: RankedDishRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={dish.name}
      caption={caption}
      leading={
        <AppText
          variant="section"
          color={rank === 1 ? 'accent' : 'textMuted'}
          style={styles.rank}
        >
          {rank}
        </AppText>
      }
      trailing={<ScoreRing scores={dish.scores} size="small" />}
      onPress={() =>
        navigation.navigate('VisitDetail', { visitId: dish.latestVisitId })
      }
    />
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 16 },
});
