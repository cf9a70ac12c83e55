import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setPin } from '@/core/lock/set-pin';
import { useServices } from '@/services/services-context';
import type { Action } from '@/ui/button';
import { useBackPress } from '@/ui/use-back-press';

import { RecoveryCodeText } from './digit-displays';
import { DigitEntry } from './digit-entry';
import { LockLayout } from './lock-layout';

type Step =
  | { name: 'explain'; reason: 'required' | 'offered' }
  | { name: 'choose'; error?: string }
  | { name: 'confirm'; pin: string }
  | { name: 'showRecoveryCode'; recoveryCode: string };

type PinSetupFlowProps = {
  /** Adds a first step that explains why the app asks for a PIN. */
  reason?: 'required' | 'offered';
  cancelAction?: Action;
  onDone: () => void;
};

/** The caller is responsible for authenticating the user first. */
export function PinSetupFlow({ reason, cancelAction, onDone }: PinSetupFlowProps): ReactNode {
  const services = useServices();
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>(reason ? { name: 'explain', reason } : { name: 'choose' });
  // The PIN is already saved, and its recovery code is shown only once.
  useBackPress(step.name === 'showRecoveryCode' ? () => {} : undefined);

  function restartWithError(error: string): void {
    services.haptics.notifyError();
    setStep({ name: 'choose', error });
  }

  async function savePin(pin: string, repeatedPin: string): Promise<void> {
    if (pin !== repeatedPin) return restartWithError(t('lock.setup.mismatch'));
    try {
      setStep({ name: 'showRecoveryCode', recoveryCode: await setPin(services, pin) });
      services.haptics.notifySuccess();
    } catch {
      restartWithError(t('errors.saveFailed'));
    }
  }

  switch (step.name) {
    case 'explain':
      return (
        <LockLayout
          icon={ShieldCheck}
          title={t(`lock.setup.${step.reason}.title`)}
          message={t(`lock.setup.${step.reason}.message`)}
          action={{ label: t('lock.setup.start'), onPress: () => setStep({ name: 'choose' }) }}
          secondaryActions={[cancelAction]}
        />
      );
    case 'choose':
      return (
        <DigitEntry
          kind="pin"
          title={t('lock.setup.choose')}
          hint={t('lock.setup.chooseHint')}
          error={step.error}
          onComplete={async (pin) => setStep({ name: 'confirm', pin })}
          secondaryActions={[cancelAction]}
        />
      );
    case 'confirm':
      return (
        <DigitEntry
          kind="pin"
          title={t('lock.setup.confirm')}
          onComplete={(repeatedPin) => savePin(step.pin, repeatedPin)}
          secondaryActions={[{ label: t('common.back'), onPress: () => setStep({ name: 'choose' }) }]}
          key="confirm"
        />
      );
    case 'showRecoveryCode':
      return (
        <LockLayout
          icon={KeyRound}
          title={t('lock.setup.recoveryTitle')}
          message={t('lock.setup.recoveryMessage')}
          action={{ label: t('lock.setup.recoveryDone'), onPress: onDone }}
        >
          <RecoveryCodeText digits={step.recoveryCode} />
        </LockLayout>
      );
  }
}
