import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme.constants';
import { countCodePoints } from '../domain/text';
import { AppText } from './AppText';

const MAX_DISPLAY_TITLE_LENGTH = 32;
const MAX_TITLE_FONT_SCALE = 1.4;

interface TitleProps {
  children: string;
}

/** Steps down one size for a long title, such as a place name. */
export function ScreenTitle({ children }: TitleProps) {
  const isLong = countCodePoints(children) > MAX_DISPLAY_TITLE_LENGTH;
  return (
    <AppText
      role="heading"
      variant={isLong ? 'heading' : 'display'}
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
    >
      {children}
    </AppText>
  );
}

export function SectionTitle({ children }: TitleProps) {
  return (
    <AppText role="heading" variant="section" style={styles.section}>
      {children}
    </AppText>
  );
}

/** A small upper-case title above a group of rows. */
export function GroupTitle({ children }: TitleProps) {
  return (
    <AppText
      role="heading"
      variant="overline"
      color="textMuted"
      style={styles.section}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.md },
});
