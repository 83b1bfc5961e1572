import { useQueryClient } from '@tanstack/react-query';
import { debounce } from 'es-toolkit/function';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { AppState } from 'react-native';
import { useDatabase } from '../../../contexts/DatabaseContext';
import { saveDraft } from '../../../db/repositories/draft.repository';
import type { VisitDraft } from '../../../domain/visitForm';
import { DRAFT_QUERY_KEY } from '../../../hooks/useDraft';
import { LOG_QUERY_KEY } from '../../../hooks/useLogQuery';

const AUTOSAVE_DELAY_MS = 300;

/** Keeps the stored draft equal to `draft`, where null means no draft. */
export function useDraftAutosave(draft: VisitDraft | null) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const isStopped = useRef(false);

  const writeDraft = useCallback(
    async (nextDraft: VisitDraft | null) => {
      await saveDraft(database, nextDraft);
      queryClient.invalidateQueries({
        queryKey: [LOG_QUERY_KEY, DRAFT_QUERY_KEY],
      });
    },
    [database, queryClient],
  );

  const scheduleWrite = useMemo(
    () =>
      debounce((nextDraft: VisitDraft | null) => {
        if (!isStopped.current) {
          // The form still holds the content, and Save reports a storage failure.
          writeDraft(nextDraft).catch(() => undefined);
        }
      }, AUTOSAVE_DELAY_MS),
    [writeDraft],
  );

  useEffect(() => scheduleWrite(draft), [scheduleWrite, draft]);

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      scheduleWrite.flush,
    );
    return () => {
      subscription.remove();
      scheduleWrite.flush();
    };
  }, [scheduleWrite]);

  /** Runs the form's last write. No autosave follows unless `write` rejects. */
  async function runFinalWrite<Result>(
    write: () => Promise<Result>,
  ): Promise<Result> {
    scheduleWrite.flush();
    isStopped.current = true;
    try {
      return await write();
    } catch (error) {
      isStopped.current = false;
      throw error;
    }
  }

  return {
    runFinalWrite,
    keepDraft: () => runFinalWrite(() => writeDraft(draft)),
    discardDraft: () => runFinalWrite(() => writeDraft(null)),
  };
}
