import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftSelector } from '@/features/attendance/draft-store';
import { Banner } from '@/ui/banner';
import { Screen, type ScreenProps } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';

import { LABOUR_SEGMENTS } from './labour-href';
import { useLabourParams } from './use-labour-params';

/** The Screen that each segment of the Labour tab renders. `toolbar` appears below the segment control. */
export function LabourFrame({ toolbar, ...props }: Omit<ScreenProps, 'variant' | 'title'>): ReactNode {
  const { t } = useTranslation();
  const { segment, setParams } = useLabourParams();
  return (
    <Screen
      {...props}
      variant="tab"
      title={t('labour.title')}
      toolbar={
        <>
          <SegmentedControl
            label={t('labour.title')}
            options={LABOUR_SEGMENTS.map((value) => ({ value, label: t(`labour.segments.${value}`) }))}
            value={segment}
            onChange={(value) => setParams({ segment: value })}
          />
          {segment !== 'attendance' && (
            <UnsavedAttendanceBanner onReview={() => setParams({ segment: 'attendance' })} />
          )}
          {toolbar}
        </>
      }
    />
  );
}

function UnsavedAttendanceBanner({ onReview }: { onReview: () => void }): ReactNode {
  const { t } = useTranslation();
  const date = useDraftSelector((draft) => draft.date);
  if (!date) return null;
  return (
    <Banner
      message={t('labour.unsavedAttendance', { date })}
      action={{ label: t('labour.review'), onPress: onReview }}
    />
  );
}
