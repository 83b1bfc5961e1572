import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { getIn } from 'formik';
import { useCallback, useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Chip, ChipRow } from '../../components/Chip';
import { MAX_DISHES_PER_VISIT } from '../../constants/limits.constants';
import { listOrderAgainDishes } from '../../domain/dishSuggestions';
import { formatOverallScore } from '../../domain/scores';
import type { DishInput, RankedDish } from '../../domain/types';
import { createDishInput, isUntouchedDish } from '../../domain/visitForm';
import { usePlaceDishes } from '../../hooks/usePlaces';
import { getVisibleError } from '../../utils/formErrors';
import { DishCard } from './DishCard';
import type { VisitFormState } from './hooks/useVisitForm';
import { UndoRow } from './UndoRow';

const NO_DISHES: RankedDish[] = [];

interface DishListProps {
  form: VisitFormState;
  placeId: string | null;
}

interface Removal {
  dish: DishInput;
  index: number;
}

export function DishList({ form, placeId }: DishListProps) {
  const { values, errors, submitCount, setFieldValue, setValues } = form;
  const { dishes } = values;
  const { data: placeDishes = NO_DISHES } = usePlaceDishes(placeId);
  const [removal, setRemoval] = useState<Removal | null>(null);
  const [addedDishId, setAddedDishId] = useState<string | null>(null);
  const isFull = dishes.length >= MAX_DISHES_PER_VISIT;

  // Stable, like `setFieldValue`, so that editing one card re-renders no other.
  const removeDish = useCallback(
    (dish: DishInput, index: number) => {
      setRemoval(isUntouchedDish(dish) ? null : { dish, index });
      setValues(current => ({
        ...current,
        dishes: current.dishes.filter(({ id }) => id !== dish.id),
      }));
    },
    [setValues],
  );

  function insertDish(dish: DishInput, index = dishes.length) {
    setRemoval(null);
    setAddedDishId(dish.id);
    setFieldValue('dishes', [
      ...dishes.slice(0, index),
      dish,
      ...dishes.slice(index),
    ]);
  }

  const rows: ReactElement[] = dishes.map((dish, index) => (
    <DishCard
      key={dish.id}
      dish={dish}
      index={index}
      placeDishes={placeDishes}
      isNew={dish.id === addedDishId}
      nameError={getVisibleError(
        getIn(errors, `dishes.${index}.name`),
        dish.name,
        submitCount,
      )}
      onChangeField={setFieldValue}
      onRemove={removeDish}
    />
  ));
  if (removal) {
    rows.splice(
      removal.index,
      0,
      <UndoRow
        key="undo"
        dishName={removal.dish.name}
        onUndo={() => insertDish(removal.dish, removal.index)}
      />,
    );
  }

  return (
    <>
      {rows.length === 0 && (
        <AppText color="textMuted">
          Score each dish for food, vibe and value.
        </AppText>
      )}
      {rows}
      {isFull ? (
        <AppText variant="caption" color="textMuted">
          A visit holds up to {MAX_DISHES_PER_VISIT} dishes.
        </AppText>
      ) : (
        <ChipRow>
          <Chip
            label="Add dish"
            icon={faPlus}
            tone="accent"
            onPress={() => insertDish(createDishInput())}
          />
          {listOrderAgainDishes(placeDishes, dishes).map(
            ({ name, latestScores }) => (
              <Chip
                key={name}
                label={name}
                aria-label={`Order ${name} again`}
                detail={formatOverallScore(latestScores)}
                icon={faClockRotateLeft}
                onPress={() => insertDish(createDishInput(name, latestScores))}
              />
            ),
          )}
        </ChipRow>
      )}
    </>
  );
}
