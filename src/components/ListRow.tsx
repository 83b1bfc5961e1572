import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.constants';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<
  TouchableProps,
  'children' | 'style'
> {
  title: string;
  caption: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Further lines under the caption. */
  children?: ReactNode;
}

/** A pressable row with a title and a caption. The parent supplies gutters and dividers. */
export function ListRow({
  title,
  caption,
  leading,
  trailing,
  children,
  ...touchableProps
}: ListRowProps) {
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="title" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {caption}
        </AppText>
        {children}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
});
