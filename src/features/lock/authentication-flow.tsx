import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type AuthenticationOutcome, startAuthentication } from '@/core/lock/unlock-methods';
import { useServices } from '@/services/services-context';
import type { Action } from '@/ui/button';

import { LockLayout } from './lock-layout';
import { PinSetupFlow } from './pin-setup-flow';
import { SecretEntry } from './secret-entry';

type Step = AuthenticationOutcome | { next: 'prompt' | 'storageFailure' | 'resetPin' };

type AuthenticationFlowProps = {
  /** `hasNewPin` is true if the user set a PIN on the way. */
  onAuthenticated: (result: { hasNewPin: boolean }) => void;
  cancelAction?: Action;
};

/** The device prompt opens once on mount, and afterwards only when the user asks for it. */
export function AuthenticationFlow({ onAuthenticated, cancelAction }: AuthenticationFlowProps): ReactNode {
  const services = useServices();
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>({ next: 'prompt' });
  const [isRecovering, setIsRecovering] = useState(false);

  const runPrompt = useEffectEvent(() => {
    startAuthentication(services, t('lock.prompt')).then(
      (outcome) =>
        outcome.next === 'authenticated' ? onAuthenticated({ hasNewPin: false }) : setStep(outcome),
      () => setStep({ next: 'storageFailure' }),
    );
  });
  useEffect(() => {
    if (step.next === 'prompt') runPrompt();
  }, [step]);

  const createPromptAction = (label: string): Action => ({
    label,
    onPress: () => setStep({ next: 'prompt' }),
  });

  switch (step.next) {
    case 'prompt':
    case 'authenticated':
      return <LockLayout />;
    case 'retryPrompt':
      return (
        <LockLayout
          title={t('lock.locked.title')}
          message={t('lock.locked.message')}
          action={createPromptAction(t('lock.locked.unlock'))}
          secondaryActions={[cancelAction]}
        />
      );
    case 'storageFailure':
      return (
        <LockLayout
          icon={TriangleAlert}
          title={t('lock.locked.title')}
          message={t('lock.checkFailed')}
          action={createPromptAction(t('common.retry'))}
          secondaryActions={[cancelAction]}
        />
      );
    case 'createPin':
    case 'resetPin':
      return (
        <PinSetupFlow
          reason={step.next === 'createPin' ? 'required' : undefined}
          cancelAction={cancelAction}
          onDone={() => onAuthenticated({ hasNewPin: true })}
        />
      );
    case 'enterPin':
      return isRecovering ? (
        <SecretEntry
          key="recoveryCode"
          kind="recoveryCode"
          onVerified={() => setStep({ next: 'resetPin' })}
          secondaryActions={[{ label: t('lock.recoveryCode.usePin'), onPress: () => setIsRecovering(false) }]}
        />
      ) : (
        <SecretEntry
          kind="pin"
          onVerified={() => onAuthenticated({ hasNewPin: false })}
          secondaryActions={[
            cancelAction,
            { label: t('lock.pin.forgot'), onPress: () => setIsRecovering(true) },
            step.canRetryPrompt ? createPromptAction(t('lock.pin.useDeviceLock')) : undefined,
          ]}
        />
      );
  }
}
