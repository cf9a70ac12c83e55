import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkerBalance } from '@/core/labour/worker-balance';
import { HeroCard, type HeroTile } from '@/ui/hero-card';
import { Text } from '@/ui/text';

export function BalanceCard({ balance }: { balance: WorkerBalance }): ReactNode {
  const { t } = useTranslation();
  const { unpaidNet, openEarnings, wagesDue, outstandingAdvances } = balance;
  const difference = wagesDue - outstandingAdvances;
  const tiles: HeroTile[] = [{ label: t('workers.owes'), amount: outstandingAdvances }];
  if (outstandingAdvances > 0) {
    const label = t(difference < 0 ? 'workers.owesAfterWages' : 'workers.getsAfterAdvances');
    tiles.push({ label, amount: Math.abs(difference) });
  }
  const parts = [
    unpaidNet > 0 && t('workers.unpaidNet', { amount: unpaidNet }),
    openEarnings > 0 && t('workers.openEarnings', { amount: openEarnings }),
  ].filter(Boolean);
  return (
    <HeroCard label={t('workers.toGet')} amount={wagesDue} tiles={tiles}>
      {parts.length > 0 && (
        <Text variant="secondary" color="onHeaderSecondary">
          {parts.join('\n')}
        </Text>
      )}
    </HeroCard>
  );
}
