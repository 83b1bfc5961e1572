import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';

export function useIsOffline(): boolean {
  const { network } = useServices();
  const [isOffline, setIsOffline] = useState(false);

  useEffect(() => {
    network.checkIsOffline().then(setIsOffline);
    return network.addOfflineListener(setIsOffline);
  }, [network]);

  return isOffline;
}
