import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/theme.constants';
import { useTheme } from '../../contexts/ThemeContext';

const ACTIONS = [
  {
    name: 'newVisit',
    label: 'New visit',
    icon: faPlus,
    fill: 'text',
    content: 'background',
  },
  {
    name: 'delete',
    label: 'Delete',
    icon: faTrashCan,
    fill: 'error',
    content: 'onAccent',
  },
] as const;

export const ACCESSIBILITY_ACTIONS = ACTIONS.map(({ name, label }) => ({
  name,
  label,
}));

interface RowActionsProps {
  onAction: (actionName: string) => void;
}

function UnmemoizedRowActions({ onAction }: RowActionsProps) {
  const { colors } = useTheme();
  // Screen readers reach these through the row's accessibility actions.
  return (
    <View aria-hidden style={styles.actions}>
      {ACTIONS.map(({ name, label, icon, fill, content }) => (
        <Touchable
          key={name}
          tabIndex={-1}
          onPress={() => onAction(name)}
          style={[styles.action, { backgroundColor: colors[fill] }]}
        >
          <Icon icon={icon} color={content} />
          <AppText
            variant="captionStrong"
            color={content}
            allowFontScaling={false}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

/** Memoised, because the buttons are the same for every place that a recycled row shows. */
export const RowActions = memo(UnmemoizedRowActions);

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
