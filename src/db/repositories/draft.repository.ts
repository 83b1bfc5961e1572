import type { VisitDraft } from '../../domain/visitForm';
import { readAppState, writeAppState } from '../appState';
import type { Database, Session } from '../database';

export interface DraftSummary extends VisitDraft {
  /** Null if the draft's place was deleted. */
  placeName: string | null;
}

export function getDraft(database: Database): Promise<DraftSummary | null> {
  return database.runExclusive(async session => {
    const draft = await readAppState<VisitDraft>(session, 'visit_draft');
    if (!draft) {
      return null;
    }
    if (draft.place.kind === 'new') {
      return { ...draft, placeName: draft.place.place.name };
    }
    const [place] = await session.query<{ name: string }>(
      'SELECT name FROM place WHERE id = ?',
      [draft.place.placeId],
    );
    return { ...draft, placeName: place?.name ?? null };
  });
}

/** A null `draft` deletes the stored one. */
export function saveDraft(
  database: Database,
  draft: VisitDraft | null,
): Promise<void> {
  return database.runExclusive(session =>
    writeAppState(session, 'visit_draft', draft),
  );
}

export function deleteDraft(database: Database): Promise<void> {
  return saveDraft(database, null);
}

/** If the draft is for the place `sourceId`, points it at `targetId`. */
export async function moveDraft(
  session: Session,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const draft = await readAppState<VisitDraft>(session, 'visit_draft');
  if (draft?.place.kind === 'existing' && draft.place.placeId === sourceId) {
    await writeAppState(session, 'visit_draft', {
      ...draft,
      place: { ...draft.place, placeId: targetId },
    });
  }
}
