import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../constants/theme.constants';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Centres content and caps its width on a tablet. */
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  gutters: { paddingHorizontal: SPACING.lg },
  scrollContent: { flexGrow: 1, gap: SPACING.md },
});
