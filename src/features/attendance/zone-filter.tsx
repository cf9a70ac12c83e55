import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SheetZoneId } from '@/core/labour/attendance-sheet';
import { useMasterLabel } from '@/features/masters/master-queries';
import { MasterPicker } from '@/features/masters/pickers/master-picker';
import { FieldButton } from '@/ui/field-button';

type ZoneFilterProps = { zoneId: SheetZoneId; onChange: (zoneId: SheetZoneId) => void };

/** Not a MasterField, which would show "All zones" as a placeholder. */
export function ZoneFilter({ zoneId, onChange }: ZoneFilterProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={{ flex: 2 }}>
      <FieldButton
        isLabelHidden
        label={t('masters.tables.zones.singular')}
        value={useMasterLabel('zones', zoneId) ?? t('attendance.allZones')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MasterPicker
          table="zones"
          value={zoneId}
          isOptional
          noneLabel={t('attendance.allZones')}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
