import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { finishReconciliation } from '@/core/reconciliation/finish-reconciliation';
import type { DraftSummary } from '@/core/reconciliation/reconciliation-summary';
import type { Account } from '@/db/tables/masters';
import { useCommand } from '@/features/common/use-command';
import { useConfirm } from '@/features/common/use-confirm';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

import { getMethodKey } from './reconciliation-text';

type FinishFooterProps = { account: Account; draft: DraftSummary; onFinished: (draft: DraftSummary) => void };

/** The difference as a sentence, above the button that finishes. */
export function FinishFooter({ account, draft, onFinished }: FinishFooterProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { difference, date, unclearedCount } = draft;
  const amount = Math.abs(difference);
  const isBalanced = difference === 0;
  const comparison = difference > 0 ? 'more' : 'less';
  const finishCommand = useCommand(
    (context) => finishReconciliation(context, { accountId: account.id, adjustment: difference }),
    {
      onSuccess: () => onFinished(draft),
    },
  );

  function confirmAdjustment(): Promise<boolean> {
    const key = difference > 0 ? 'adjustIncome' : 'adjustExpense';
    const sentences: string[] = [t(`reconciliation.finish.${key}`, { amount, date, account: account.name })];
    if (unclearedCount > 0) sentences.push(t('reconciliation.finish.unticked', { count: unclearedCount }));
    return confirm({
      title: t('reconciliation.finish.adjustTitle', { amount }),
      message: sentences.join(' '),
      confirmLabel: t('reconciliation.finish.adjustConfirm'),
    });
  }

  async function confirmAndFinish(): Promise<void> {
    if (isBalanced || (await confirmAdjustment())) await finishCommand.run();
  }

  return (
    <>
      <View aria-live="polite">
        <Banner
          tone={isBalanced ? 'success' : 'warning'}
          message={t(
            `reconciliation.difference.${getMethodKey(account)}.${isBalanced ? 'none' : comparison}`,
            { amount },
          )}
        />
      </View>
      <Button
        variant={isBalanced ? 'primary' : 'secondary'}
        label={t(isBalanced ? 'reconciliation.finish.action' : 'reconciliation.finish.withAdjustment')}
        isLoading={finishCommand.isPending}
        onPress={confirmAndFinish}
      />
    </>
  );
}
