import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removePin } from '@/core/lock/unlock-methods';
import { useServices } from '@/services/services-context';
import { goBack } from '@/ui/navigation';
import { type Toast, useToast } from '@/ui/toast';

import { AuthenticationFlow } from './authentication-flow';
import { PinSetupFlow } from './pin-setup-flow';

/** Sets, changes or, with `action=remove`, removes the PIN. Each needs authentication first. */
export function PinEditor(): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { action } = useLocalSearchParams<{ action?: 'remove' }>();
  const [isAuthenticated, setIsAuthenticated] = useState(false);
  const cancelAction = { label: t('common.cancel'), onPress: goBack };

  function closeEditor(toast: Toast): void {
    void queryClient.invalidateQueries({ queryKey: ['lock'] });
    showToast(toast);
    goBack();
  }

  function reportPinSaved(): void {
    closeEditor({ message: t('settings.pin.saved') });
  }

  async function handleAuthenticated({ hasNewPin }: { hasNewPin: boolean }): Promise<void> {
    if (hasNewPin) return reportPinSaved();
    if (action !== 'remove') return setIsAuthenticated(true);
    const isRemoved = await removePin(services).catch(() => false);
    closeEditor(
      isRemoved ? { message: t('settings.pin.removed') } : { tone: 'error', message: t('errors.saveFailed') },
    );
  }

  if (isAuthenticated) return <PinSetupFlow cancelAction={cancelAction} onDone={reportPinSaved} />;
  return <AuthenticationFlow cancelAction={cancelAction} onAuthenticated={handleAuthenticated} />;
}
