import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useEntitlement } from '../contexts/EntitlementContext';
import { OFFLINE_GRACE_DAYS } from '../domain/entitlement';
import { Notice } from './Notice';

/** Tells a subscriber why Pro is locked, so that they do not buy it again. */
export function OfflineLapseNotice() {
  const { isLapsedOffline } = useEntitlement();
  if (!isLapsedOffline) {
    return null;
  }
  return (
    <Notice
      icon={faWifi}
      title="Go online to confirm your plan."
      message={`The store hasn’t been reachable for over ${OFFLINE_GRACE_DAYS} days. If your subscription renewed, Pro unlocks again by itself.`}
    />
  );
}
