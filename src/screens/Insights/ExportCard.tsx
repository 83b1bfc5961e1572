import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SPACING } from '../../constants/theme.constants';
import { PageThumbnail } from './PageThumbnail';

interface ExportCardProps {
  year: number;
  hasVisits: boolean;
}

export function ExportCard({ year, hasVisits }: ExportCardProps) {
  const navigation = useNavigation();
  return (
    <Card color="accentSoft" style={styles.card}>
      <View style={styles.summary}>
        <PageThumbnail year={year} />
        <View style={styles.text}>
          <AppText role="heading" variant="section">
            Your {year} keepsake
          </AppText>
          <AppText variant="caption" color="textMuted">
            {hasVisits
              ? 'A printable PDF with your map and your best dishes.'
              : `Log a visit in ${year} to make a printable PDF of your year.`}
          </AppText>
        </View>
      </View>
      <Button
        icon={faArrowUpFromBracket}
        label="Export year"
        isDisabled={!hasVisits}
        onPress={() => navigation.navigate('YearExport', { year })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, marginTop: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: SPACING.xs },
});
