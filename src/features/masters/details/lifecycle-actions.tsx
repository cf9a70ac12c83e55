import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  archiveMaster,
  deleteMaster,
  type MasterReference,
  unarchiveMaster,
} from '@/core/masters/master-lifecycle';
import { useCommand } from '@/features/common/use-command';
import { useConfirm } from '@/features/common/use-confirm';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/navigation';
import { EqualColumns } from '@/ui/stack';

type LifecycleActionsProps = { master: MasterReference; name: string; isArchived: boolean; isInUse: boolean };

export function LifecycleActions({ master, name, isArchived, isInUse }: LifecycleActionsProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const unarchiveCommand = useCommand(unarchiveMaster, {
    successMessage: t('masters.detail.unarchived', { name }),
  });
  const archiveCommand = useCommand(archiveMaster, {
    successMessage: t('masters.detail.archived', { name }),
  });
  const deleteCommand = useCommand(deleteMaster, {
    successMessage: t('masters.detail.deleted', { name }),
    onSuccess: goBack,
  });

  async function offerArchive(): Promise<void> {
    const isAccepted = await confirm({
      title: t('masters.detail.inUseTitle', { name }),
      message: t('masters.detail.inUseMessage'),
      confirmLabel: t('masters.detail.archive'),
    });
    if (isAccepted) await archiveCommand.run(master);
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('masters.detail.deleteTitle', { name }),
      message: t('masters.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteCommand.run(master);
  }

  const toggleCommand = isArchived ? unarchiveCommand : archiveCommand;
  return (
    <EqualColumns>
      <Button
        variant="secondary"
        icon={isArchived ? ArchiveRestore : Archive}
        label={t(isArchived ? 'masters.detail.unarchive' : 'masters.detail.archive')}
        isLoading={toggleCommand.isPending}
        onPress={() => toggleCommand.run(master)}
      />
      {!(isArchived && isInUse) && (
        <Button
          variant="danger"
          icon={Trash}
          label={t('common.delete')}
          isLoading={deleteCommand.isPending}
          onPress={isInUse ? offerArchive : confirmDelete}
        />
      )}
    </EqualColumns>
  );
}
