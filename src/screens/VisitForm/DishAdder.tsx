import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { MAX_DISHES_PER_VISIT } from '../../constants/limits.constants';
import { SPACING } from '../../constants/theme.constants';
import { listOrderAgainDishes } from '../../domain/dishSuggestions';
import { formatOverallScore } from '../../domain/scores';
import type { DishInput, RankedDish } from '../../domain/types';
import { createDishInput } from '../../domain/visitForm';

interface DishAdderProps {
  dishes: DishInput[];
  placeDishes: RankedDish[];
  onAdd: (dish: DishInput) => void;
}

/** Offers a blank dish, and the dishes eaten at this place before. */
export function DishAdder({ dishes, placeDishes, onAdd }: DishAdderProps) {
  if (dishes.length >= MAX_DISHES_PER_VISIT) {
    return (
      <AppText variant="caption" color="textMuted">
        A visit holds up to {MAX_DISHES_PER_VISIT} dishes.
      </AppText>
    );
  }
  const addButtonProps = {
    label: 'Add dish',
    icon: faPlus,
    onPress: () => onAdd(createDishInput()),
  };
  if (dishes.length === 0 && placeDishes.length === 0) {
    return (
      <Card style={styles.introduction}>
        <AppText color="textMuted" isCentered>
          What did you eat? Score each dish for food, vibe and value.
        </AppText>
        <Button {...addButtonProps} isCompact />
      </Card>
    );
  }
  return (
    <ChipRow>
      <Chip {...addButtonProps} tone="accent" />
      {listOrderAgainDishes(placeDishes, dishes).map(
        ({ name, latestScores }) => (
          <Chip
            key={name}
            label={name}
            aria-label={`Order ${name} again`}
            detail={formatOverallScore(latestScores)}
            icon={faClockRotateLeft}
            onPress={() => onAdd(createDishInput(name, latestScores))}
          />
        ),
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
});
