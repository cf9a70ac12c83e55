import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/core/common/calendar-date';
import { findRateOnDate } from '@/core/labour/wage-rates';
import type { WageRate } from '@/db/tables/labour';
import { useToday } from '@/services/today';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { ListCard } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { SectionHeader } from '@/ui/section-header';

import { WageRateSheet } from './wage-rate-sheet';

/** `rates` are oldest first. With none, it is a prompt to set the wage. */
export function WageHistory({ personId, rates }: { personId: string; rates: WageRate[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [editedRate, setEditedRate] = useState<WageRate | 'new' | null>(null);
  const currentRate = findRateOnDate(rates, today);
  const addRate = (): void => setEditedRate('new');

  /** The first rate also covers earlier dates, so it is described by its end. */
  function describeDates(rate: WageRate): string {
    if (rate !== rates[0]) return t('wages.since', { date: rate.effectiveFrom });
    return rates[1] ? t('wages.until', { date: addDays(rates[1].effectiveFrom, -1) }) : t('wages.allDates');
  }

  function renderBadge(rate: WageRate): ReactNode {
    if (rate === currentRate) return <Badge tint="green" label={t('wages.current')} />;
    return rate.effectiveFrom > today && <Badge tint="blue" label={t('wages.upcoming')} />;
  }

  return (
    <>
      {rates.length === 0 ? (
        <Banner message={t('wages.missing')} action={{ label: t('wages.set'), onPress: addRate }} />
      ) : (
        <>
          <SectionHeader title={t('wages.history')} action={{ label: t('wages.change'), onPress: addRate }} />
          <ListCard>
            {[...rates].reverse().map((rate) => (
              <ListRow
                key={rate.id}
                title={t('wages.perDay', { amount: rate.dailyWage })}
                subtitle={`${describeDates(rate)}\n${t('wages.overtimePerHour', { amount: rate.overtimeRate })}`}
                trailing={renderBadge(rate)}
                hasChevron
                onPress={() => setEditedRate(rate)}
              />
            ))}
          </ListCard>
        </>
      )}
      {editedRate && (
        <WageRateSheet
          personId={personId}
          rates={rates}
          rate={editedRate === 'new' ? undefined : editedRate}
          onClose={() => setEditedRate(null)}
        />
      )}
    </>
  );
}
