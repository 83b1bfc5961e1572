import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { layoutStyles } from '../../components/layoutStyles';
import { SPACING } from '../../constants/theme.constants';
import { formatInteger } from '../../domain/text';
import type { MergeCounts } from '../../export/backup/planMerge';

const ROWS = [
  {
    key: 'added',
    planned: 'Visits to add',
    completed: 'Visits added',
    detail: 'New to this phone',
  },
  {
    key: 'replaced',
    planned: 'Visits to replace',
    completed: 'Visits replaced',
    detail: 'Newer in the backup',
  },
  {
    key: 'kept',
    planned: 'Visits to keep',
    completed: 'Visits kept',
    detail: 'The same or newer on this phone',
  },
] as const;

interface MergeCountsCardProps {
  visitCounts: MergeCounts;
  stage: 'planned' | 'completed';
}

export function MergeCountsCard({ visitCounts, stage }: MergeCountsCardProps) {
  return (
    <Card hasRows>
      {ROWS.map((row, index) => {
        const count = visitCounts[row.key];
        return (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            <View
              accessible
              role="group"
              aria-label={`${row[stage]}: ${formatInteger(count)}`}
              style={styles.row}
            >
              <View style={layoutStyles.fill}>
                <AppText variant="title">{row[stage]}</AppText>
                <AppText variant="caption" color="textMuted">
                  {row.detail}
                </AppText>
              </View>
              <AppText variant="heading" color={count ? 'text' : 'textMuted'}>
                {formatInteger(count)}
              </AppText>
            </View>
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
