import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createSuccess } from '@/core/common/result';
import { LOCK_TIMEOUT_OPTIONS, type LockTimeoutMinutes, setLockTimeout } from '@/core/lock/lock-timeout';
import { resolveUnlockMethods } from '@/core/lock/unlock-methods';
import { useCommand } from '@/features/common/use-command';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useLockTimeout } from '@/features/lock/use-lock-state';
import { ListCard } from '@/ui/card';

import { OptionRow, SettingRow } from './setting-rows';

export function LockSettings(): ReactNode {
  const { t } = useTranslation();
  const timeoutMinutes = useLockTimeout();
  const { data: methods } = useCoreQuery(['lock', 'methods'], resolveUnlockMethods);
  const { run: saveTimeout } = useCommand(
    (context, minutes: LockTimeoutMinutes) => setLockTimeout(context, minutes).then(createSuccess),
    { successMessage: t('common.saved') },
  );
  return (
    <ListCard>
      <OptionRow
        title={t('settings.lockTimeout.title')}
        icon={Timer}
        tint="clay"
        options={LOCK_TIMEOUT_OPTIONS.map((count) => ({
          value: count,
          label: t('settings.lockTimeout.option', { count }),
        }))}
        value={timeoutMinutes}
        onChange={saveTimeout}
      />
      <SettingRow
        title={t('settings.pin.title')}
        icon={KeyRound}
        tint="amber"
        currentValue={
          methods ? t(methods.hasPin ? 'settings.pin.isSet' : 'settings.pin.isNotSet') : t('common.loading')
        }
        onPress={() => router.navigate('/settings/pin/edit')}
      />
      {methods?.hasPin && methods.hasTrustedDeviceLock && (
        <SettingRow
          title={t('settings.pin.remove')}
          icon={Trash}
          tint="rose"
          currentValue={t('settings.pin.removeHint')}
          onPress={() => router.navigate('/settings/pin/edit?action=remove')}
        />
      )}
    </ListCard>
  );
}
