import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { noop } from 'es-toolkit/function';
import { useEffect } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { restoreLog } from '../../../db/repositories/backup.repository';
import type { Log } from '../../../domain/types';
import { useLogMutation } from '../../../hooks/useLogQuery';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { useProgress } from './useProgress';

/** Merges `log` into the database on request, and keeps the screen open meanwhile. */
export function useRestore(log: Log) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { fraction, reportProgress } = useProgress();
  const { mutateAsync, data, isPending, isError } = useLogMutation(
    async database => {
      await reportProgress(0);
      return restoreLog(database, log, reportProgress);
    },
  );

  // Other screens would wait for the database lock, and the outcome would go unseen.
  usePreventRemove(isPending, noop);
  useEffect(() => {
    navigation.setOptions({ headerBackVisible: !isPending });
  }, [navigation, isPending]);

  // A rejection is reported through `hasFailed`.
  const startRestore = useSingleFlight(() =>
    mutateAsync().then(() => haptics.playFeedback('success'), noop),
  );

  return {
    startRestore,
    isRestoring: isPending,
    fraction,
    result: data,
    hasFailed: isError,
  };
}
