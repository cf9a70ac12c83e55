import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SheetZoneId } from '@/core/labour/attendance-sheet';
import { MasterField } from '@/features/masters/pickers/master-picker';

type ZoneFilterProps = { zoneId: SheetZoneId; onChange: (zoneId: SheetZoneId) => void };

export function ZoneFilter({ zoneId, onChange }: ZoneFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={{ flex: 2 }}>
      <MasterField
        table="zones"
        value={zoneId}
        onChange={(id) => onChange(id)}
        isOptional
        isLabelHidden
        noneLabel={t('attendance.allZones')}
      />
    </View>
  );
}
