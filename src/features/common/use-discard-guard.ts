import { usePreventRemove } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './use-confirm';

type DiscardGuard = {
  /** Resolves to true, after calling `discard`, if there are no changes or the user gives them up. */
  confirmDiscard: () => Promise<boolean>;
  /** Lets the next navigation pass. `hasChanges` must become false in the same event. */
  allowLeaving: () => void;
};

/** Asks before the screen is removed while `hasChanges` is true. `discard` must make it false. */
export function useDiscardGuard(hasChanges: boolean, discard: () => void): DiscardGuard {
  const confirm = useConfirm();
  const { t } = useTranslation();

  function showDiscardDialog(): Promise<boolean> {
    return confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  const allowLeaving = usePreventRemove(hasChanges, async ({ repeat }) => {
    if (!(await showDiscardDialog())) return;
    discard();
    repeat();
  });

  async function confirmDiscard(): Promise<boolean> {
    if (hasChanges && !(await showDiscardDialog())) return false;
    discard();
    return true;
  }

  return { confirmDiscard, allowLeaving };
}
