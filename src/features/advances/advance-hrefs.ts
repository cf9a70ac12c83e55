import type { Href } from 'expo-router';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { Money } from '@/core/common/money';
import type { SettlementKind } from '@/core/labour/advances/settlements';

/** `id` opens a record for editing. The others are the initial values of a new one. */
export type EntryEditorParams = {
  id?: string;
  personId?: string;
  accountId?: string;
  amount?: Money;
  date?: CalendarDate;
  zoneId?: string;
  costCentreId?: string;
  reference?: string;
  note?: string;
};

export function getAdvanceHref(id: string): Href {
  return { pathname: '/advances/[id]', params: { id } };
}

export function getSettlementHref(id: string): Href {
  return { pathname: '/settlements/[id]', params: { id } };
}

export function getWorkerAdvancesHref(personId: string): Href {
  return { pathname: '/advances/worker', params: { personId } };
}

/** `instalment` is a suggestion that replaces the saved one in the form. */
export function getAdvanceEditorHref(params: EntryEditorParams & { instalment?: Money } = {}): Href {
  return { pathname: '/advances/edit', params };
}

/** `advanceId` is the advance that the new record reduces first. */
export function getSettlementEditorHref(
  kind: SettlementKind,
  params: EntryEditorParams & { advanceId?: string } = {},
): Href {
  return { pathname: '/settlements/edit', params: { kind, ...params } };
}
