import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../constants/theme.constants';
import { useTheme } from '../../contexts/ThemeContext';
import { PLAN_NAMES, type PlanOffer } from '../../domain/plans';
import { formatOfferCaption } from './offerText';

interface PlanOptionProps {
  offer: PlanOffer;
  saving: string | null;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  offer,
  saving,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps) {
  const { colors } = useTheme();
  const name = PLAN_NAMES[offer.plan];
  const caption = formatOfferCaption(offer);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, offer.displayPrice, caption, saving]
        .filter(Boolean)
        .join(', ')}
      disabled={isDisabled}
      onPress={onSelect}
      style={[
        styles.option,
        {
          backgroundColor: colors[isSelected ? 'accentSoft' : 'surface'],
          borderColor: colors[isSelected ? 'accent' : 'surface'],
        },
      ]}
    >
      <View
        style={[
          styles.radio,
          isSelected && styles.selectedRadio,
          { borderColor: colors[isSelected ? 'accent' : 'textMuted'] },
        ]}
      />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="title">{name}</AppText>
          {saving !== null && (
            <AppText variant="captionStrong" color="accent">
              {saving}
            </AppText>
          )}
        </View>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
      <AppText variant="title" style={styles.price}>
        {offer.displayPrice}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: RADII.button,
  },
  radio: { width: 22, height: 22, borderWidth: 2, borderRadius: RADII.full },
  selectedRadio: { borderWidth: 7 },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  price: { maxWidth: '45%' },
});
