import { createContext, use, useSyncExternalStore } from 'react';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { AttendanceDraft } from '@/core/labour/attendance-draft';
import { applyMarkChanges, type DraftMarks, type MarkChange } from '@/core/labour/attendance-sheet';

export type Draft = AttendanceDraft & {
  /** True until the marks that an earlier launch left are saved or discarded. */
  isRecovered: boolean;
};

/** The unsaved marks. They live outside React state, so that a change re-renders only its subscribers. */
export type DraftStore = {
  getDraft: () => Draft;
  subscribe: (listener: () => void) => () => void;
  changeMarks: (date: CalendarDate, changes: MarkChange[]) => void;
  /** Removes each of `marks` that has not been changed since. */
  removeMarks: (marks: DraftMarks) => void;
};

export function createDraftStore(storedDraft: AttendanceDraft): DraftStore {
  const listeners = new Set<() => void>();
  let draft: Draft = { ...storedDraft, isRecovered: storedDraft.marks.size > 0 };

  function setDraft(date: CalendarDate | null, marks: DraftMarks): void {
    const hasMarks = marks.size > 0;
    draft = { date: hasMarks ? date : null, marks, isRecovered: hasMarks && draft.isRecovered };
    listeners.forEach((listener) => listener());
  }

  return {
    getDraft: () => draft,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    changeMarks: (date, changes) => setDraft(date, applyMarkChanges(draft.marks, changes)),
    removeMarks: (marks) => {
      const remainingEntries = [...draft.marks].filter(([personId, mark]) => marks.get(personId) !== mark);
      setDraft(draft.date, new Map(remainingEntries));
    },
  };
}

export const DraftStoreContext = createContext<DraftStore | null>(null);

export function useDraftStore(): DraftStore {
  const store = use(DraftStoreContext);
  if (!store) throw new Error('useDraftStore must be called under a DraftStoreContext');
  return store;
}

/** Re-renders when the result of `select` changes. That result must be a primitive or a part of the draft. */
export function useDraftSelector<Value>(select: (draft: Draft) => Value): Value {
  const store = useDraftStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getDraft()));
}
