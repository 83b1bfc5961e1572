import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useIsOffline } from '../hooks/useIsOffline';
import { Notice } from './Notice';

interface MapOfflineNoticeProps {
  message?: string;
  isFloating?: boolean;
}

/** Renders nothing while the phone is online. */
export function MapOfflineNotice({
  message = 'Parts of the map may be missing.',
  isFloating,
}: MapOfflineNoticeProps) {
  return (
    useIsOffline() && (
      <Notice
        icon={faWifi}
        title="You’re offline."
        message={message}
        isFloating={isFloating}
      />
    )
  );
}
