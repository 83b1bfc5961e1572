import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { EnteringView } from '../../components/EnteringView';
import { IconButton } from '../../components/IconButton';
import { ScoreRing } from '../../components/ScoreRing';
import { TextField } from '../../components/TextField';
import { TEXT_LIMITS } from '../../constants/limits.constants';
import { FONTS, SPACING } from '../../constants/theme.constants';
import { SCORE_NAMES } from '../../domain/scores';
import type { DishInput, RankedDish } from '../../domain/types';
import { DishNameSuggestions } from './DishNameSuggestions';
import { ScoreSliderRow } from './ScoreSliderRow';

interface DishCardProps {
  dish: DishInput;
  index: number;
  placeDishes: RankedDish[];
  /** True for a card that the user just added, which enters with motion. */
  isNew: boolean;
  nameError: string | undefined;
  onChangeField: (fieldPath: string, value: string | number) => void;
  onRemove: (dish: DishInput, index: number) => void;
}

function UnmemoizedDishCard({
  dish,
  index,
  placeDishes,
  isNew,
  nameError,
  onChangeField,
  onRemove,
}: DishCardProps) {
  const [isTyping, setIsTyping] = useState(false);
  const typedName = dish.name.trim();

  function changeName(name: string, isTyped: boolean) {
    setIsTyping(isTyped);
    onChangeField(`dishes.${index}.name`, name);
  }

  return (
    <EnteringView isAnimated={isNew}>
      <Card role="group" aria-label={`Dish ${index + 1}`} style={styles.card}>
        <View style={styles.heading}>
          <ScoreRing scores={dish} size="small" />
          <TextField
            label="Dish name"
            isLabelHidden
            placeholder="Dish name"
            value={dish.name}
            error={nameError}
            lengthLimit={TEXT_LIMITS.dishName}
            autoFocus={isNew && dish.name === ''}
            autoCorrect={false}
            enterKeyHint="done"
            onChangeText={name => changeName(name, true)}
            onSubmitEditing={() => setIsTyping(false)}
            fillColor="background"
            containerStyle={styles.nameField}
            style={styles.nameInput}
          />
          <IconButton
            icon={faTrashCan}
            size={16}
            label={`Remove ${typedName || 'dish'}`}
            onPress={() => onRemove(dish, index)}
          />
        </View>
        {isTyping && typedName !== '' && (
          <DishNameSuggestions
            typedName={typedName}
            placeDishes={placeDishes}
            onSelect={name => changeName(name, false)}
          />
        )}
        {SCORE_NAMES.map(scoreName => (
          <ScoreSliderRow
            key={scoreName}
            scoreName={scoreName}
            score={dish[scoreName]}
            onChange={score =>
              onChangeField(`dishes.${index}.${scoreName}`, score)
            }
          />
        ))}
      </Card>
    </EnteringView>
  );
}

export const DishCard = memo(UnmemoizedDishCard);

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -SPACING.md,
    marginBottom: SPACING.xs,
  },
  nameField: { flex: 1, marginLeft: SPACING.md },
  nameInput: { fontFamily: FONTS.semiBold },
});
