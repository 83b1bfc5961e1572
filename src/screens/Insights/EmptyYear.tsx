import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useVisitYears } from '../../hooks/useLog';
import { useStartVisit } from '../../hooks/useStartVisit';

interface EmptyYearProps {
  onSelectYear: (year: number) => void;
}

export function EmptyYear({ onSelectYear }: EmptyYearProps) {
  const { data: visitYears } = useVisitYears();
  const { startVisit } = useStartVisit();
  const latestYear = visitYears?.[0];
  return (
    <EmptyState
      icon={faChartSimple}
      title="No visits in this year"
      message="Your best dishes and busiest months appear here as you log visits."
    >
      {latestYear !== undefined && (
        <Button
          variant="secondary"
          label={`See ${latestYear}`}
          onPress={() => onSelectYear(latestYear)}
        />
      )}
      {visitYears?.length === 0 && (
        <Button icon={faPlus} label="New visit" onPress={startVisit} />
      )}
    </EmptyState>
  );
}
