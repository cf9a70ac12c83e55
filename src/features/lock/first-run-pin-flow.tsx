import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services-context';

import { LockLayout } from './lock-layout';
import { PinSetupFlow } from './pin-setup-flow';

/** The last step of first run. The PIN is optional only on a phone that has its own lock. */
export function FirstRunPinFlow({ onDone }: { onDone: () => void }): ReactNode {
  const { authenticator } = useServices();
  const { t } = useTranslation();
  const [isEnrolled, setIsEnrolled] = useState<boolean>();
  useEffect(() => {
    authenticator.isEnrolled().then(setIsEnrolled, () => setIsEnrolled(false));
  }, [authenticator]);

  if (isEnrolled === undefined) return <LockLayout />;
  return (
    <PinSetupFlow
      reason={isEnrolled ? 'offered' : 'required'}
      cancelAction={isEnrolled ? { label: t('common.notNow'), onPress: onDone } : undefined}
      onDone={onDone}
    />
  );
}
