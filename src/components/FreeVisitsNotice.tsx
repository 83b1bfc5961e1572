import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { useEntitlement } from '../contexts/EntitlementContext';
import { countFreeVisitsLeft } from '../domain/entitlement';
import { formatCount } from '../domain/text';
import { useLogCounts } from '../hooks/useLog';
import { Notice } from './Notice';

/** Renders nothing for Pro. */
export function FreeVisitsNotice() {
  const { isPro } = useEntitlement();
  const { data: counts } = useLogCounts();
  if (isPro || !counts) {
    return null;
  }
  const visitsLeft = countFreeVisitsLeft(counts.visitsEverCreated);
  return (
    <Notice
      icon={faTicket}
      title={`${formatCount(visitsLeft, 'free visit')} left.`}
      message="Pro has no limit."
    />
  );
}
