import { useLocalSearchParams, useNavigation } from 'expo-router';

import { isCalendarDate } from '@/core/common/calendar-date';

import { LABOUR_SEGMENTS, type LabourParams, type LabourSegment } from './labour-href';

type LabourParamState = LabourParams & {
  segment: LabourSegment;
  setParams: (params: LabourParams) => void;
};

/** The route parameters of the Labour tab. An invalid value counts as absent. */
export function useLabourParams(): LabourParamState {
  const { segment, date, zoneId } = useLocalSearchParams<Partial<Record<keyof LabourParams, string>>>();
  const { setParams } = useNavigation<Pick<LabourParamState, 'setParams'>>();
  return {
    segment: LABOUR_SEGMENTS.find((name) => name === segment) ?? 'attendance',
    date: date && isCalendarDate(date) ? date : undefined,
    zoneId,
    setParams,
  };
}
