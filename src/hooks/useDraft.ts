import { deleteDraft, getDraft } from '../db/repositories/draft.repository';
import { useLogMutation, useLogQuery } from './useLogQuery';

export const DRAFT_QUERY_KEY = 'draft';

export function useDraft() {
  return useLogQuery([DRAFT_QUERY_KEY], getDraft);
}

export function useDeleteDraft() {
  return useLogMutation(deleteDraft);
}
