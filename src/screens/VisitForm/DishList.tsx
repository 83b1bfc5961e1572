import { getIn } from 'formik';
import { useCallback, useState, type ReactElement } from 'react';
import type { DishInput, RankedDish } from '../../domain/types';
import { isUntouchedDish } from '../../domain/visitForm';
import { usePlaceDishes } from '../../hooks/usePlaces';
import { getVisibleError } from '../../utils/formErrors';
import { DishAdder } from './DishAdder';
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
  const placeDishesQuery = usePlaceDishes(placeId);
  const placeDishes = placeDishesQuery.data ?? NO_DISHES;
  const [removal, setRemoval] = useState<Removal | null>(null);
  const [addedDishId, setAddedDishId] = useState<string | null>(null);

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
      {rows}
      {!placeDishesQuery.isPending && (
        <DishAdder
          dishes={dishes}
          placeDishes={placeDishes}
          onAdd={insertDish}
        />
      )}
    </>
  );
}
