import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { tickLaterEntries } from '@/core/reconciliation/clearances';
import type { DraftSummary } from '@/core/reconciliation/reconciliation-summary';
import { useCommand } from '@/features/common/use-command';
import { getTransactionEditorHref } from '@/features/transactions/transaction-hrefs';

/** Returns a function that opens the editor for the difference. What the user saves there comes back ticked. */
export function useAddMissingEntry(draft: DraftSummary): () => void {
  const { accountId, date, difference, clearedCount, unclearedCount, lastSequence } = draft;
  const isFocused = useIsFocused();
  const sequenceBeforeEditorRef = useRef<number | null>(null);
  const { run } = useCommand(
    (context, afterSequence: number) => tickLaterEntries(context, { accountId, afterSequence }),
    {
      isSaved: (tickCount) => tickCount > 0,
    },
  );

  const wasFocusedRef = useRef(isFocused);
  useEffect(() => {
    const afterSequence = sequenceBeforeEditorRef.current;
    if (isFocused && !wasFocusedRef.current && afterSequence !== null) {
      sequenceBeforeEditorRef.current = null;
      void run(afterSequence);
    }
    wasFocusedRef.current = isFocused;
  });

  return () => {
    sequenceBeforeEditorRef.current = lastSequence;
    // Before anything is ticked, the difference says nothing about the missing entry.
    const isDifferenceKnown = difference !== 0 && (clearedCount > 0 || unclearedCount === 0);
    const prefill = isDifferenceKnown && {
      type: difference > 0 ? 'income' : 'expense',
      amount: Math.abs(difference),
    };
    router.navigate(getTransactionEditorHref({ accountId, date, ...prefill }));
  };
}
