import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createNameKey } from '@/core/common/name-key';
import type { SheetWorker } from '@/core/labour/attendance-day';
import { applyStatus } from '@/core/labour/attendance-sheet';
import { saveWorker } from '@/core/labour/workers';
import { FormFooter } from '@/features/common/form/form-containers';
import { useCommandForm } from '@/features/common/form/use-command-form';
import { DisambiguationField, NameField } from '@/features/masters/master-fields';
import { FormMasterField } from '@/features/masters/pickers/master-picker';
import { parseWageFields, WageAmountFields } from '@/features/wages/wage-fields';
import { Button } from '@/ui/button';
import { getRowPosition, type RowPosition } from '@/ui/card';
import { NoMatchState } from '@/ui/empty-state';
import { Avatar } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { VirtualisedList } from '@/ui/virtualised-list';

import { describeMark } from './describe-mark';
import type { SheetScope } from './sheet-scope';
import { useWorkerMark } from './use-worker-mark';

type AddWorkerSheetProps = {
  /** The workers who are not on the attendance sheet. With none, it opens on the form for a new worker. */
  otherWorkers: SheetWorker[];
  scope: SheetScope;
  onClose: () => void;
};

/** The list and the form share one Sheet, because iOS cannot replace one modal with another at once. */
export function AddWorkerSheet({ otherWorkers, scope, onClose }: AddWorkerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(otherWorkers.length === 0);
  const form = useCommandForm({
    defaultValues: {
      name: '',
      disambiguationLabel: '',
      dailyWage: '',
      overtimeRate: '',
      zoneId: scope.zoneId,
    },
    command: (context, values, parsers) =>
      saveWorker(context, { ...values, ...parseWageFields(parsers), effectiveFrom: scope.date }),
    successMessage: ({ name }) => t('attendance.workerAdded', { name }),
    onSuccess: onClose,
  });

  if (isCreating) {
    return (
      <Sheet
        title={t('attendance.newWorker')}
        onClose={async () => (await form.confirmDiscard()) && onClose()}
        footer={<FormFooter form={form} />}
      >
        <NameField form={form} name="name" autoFocus={searchText === ''} />
        <WageAmountFields form={form} />
        <DisambiguationField form={form} name="disambiguationLabel" />
        {scope.zoneId === null && <FormMasterField form={form} name="zoneId" table="zones" isOptional />}
      </Sheet>
    );
  }

  function startCreating(): void {
    form.reset({ ...form.getValues(), name: searchText.trim() });
    setIsCreating(true);
  }

  const searchKey = createNameKey(searchText);
  const matches = otherWorkers.filter(({ label }) => createNameKey(label).includes(searchKey));
  return (
    <Sheet
      title={t('attendance.addWorker')}
      onClose={onClose}
      isScrollable={false}
      toolbar={
        <SearchField label={t('attendance.searchWorkers')} value={searchText} onChangeText={setSearchText} />
      }
      footer={
        <Button variant="secondary" icon={Plus} label={t('attendance.newWorker')} onPress={startCreating} />
      }
    >
      <VirtualisedList
        data={matches}
        keyExtractor={({ personId }) => personId}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<NoMatchState onClear={() => setSearchText('')} />}
        renderItem={({ item, index }) => (
          <OtherWorkerRow
            worker={item}
            scope={scope}
            position={getRowPosition(index, matches.length)}
            onAdded={onClose}
          />
        )}
      />
    </Sheet>
  );
}

type OtherWorkerRowProps = {
  worker: SheetWorker;
  scope: SheetScope;
  position: RowPosition;
  onAdded: () => void;
};

function OtherWorkerRow({ worker, scope, position, onAdded }: OtherWorkerRowProps): ReactNode {
  const { t } = useTranslation();
  const [mark, setMark] = useWorkerMark(worker, scope);
  return (
    <ListRow
      position={position}
      leading={<Avatar name={worker.label} />}
      title={worker.label}
      subtitle={describeMark(t, mark, scope)}
      actionLabel={t(mark.status ? 'attendance.moveHere' : 'attendance.markPresent')}
      onPress={() => {
        setMark(applyStatus(mark, mark.status ?? 'present', scope.zoneId));
        onAdded();
      }}
    />
  );
}
