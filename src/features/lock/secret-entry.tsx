import { useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAttemptStatus, type SecretKind, verifySecret } from '@/core/lock/verify-secret';
import { useServices } from '@/services/services-context';

import { DigitEntry } from './digit-entry';
import type { LockLayoutProps } from './lock-layout';

const COUNTDOWN_INTERVAL_MILLISECONDS = 1000;

type SecretEntryProps = Pick<LockLayoutProps, 'secondaryActions'> & {
  kind: SecretKind;
  onVerified: () => void;
};

/** Asks for the PIN or the recovery code, under the attempt limit. */
export function SecretEntry({ kind, onVerified, secondaryActions }: SecretEntryProps): ReactNode {
  const services = useServices();
  const { t } = useTranslation();
  const [failure, setFailure] = useState<'wrong' | 'storage'>();
  const { data: status, refetch } = useQuery({
    queryKey: ['lock', 'attemptStatus'],
    queryFn: () => getAttemptStatus(services),
    gcTime: 0,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.remainingWaitSeconds ? COUNTDOWN_INTERVAL_MILLISECONDS : false,
  });
  const waitSeconds = status?.remainingWaitSeconds ?? 0;

  async function verifyDigits(digits: string): Promise<void> {
    setFailure(undefined);
    try {
      if (await verifySecret(services, kind, digits)) return onVerified();
      services.haptics.notifyError();
      const { data: newStatus } = await refetch();
      // A wait has its own message, and the next attempts start without one.
      if (!newStatus?.remainingWaitSeconds) setFailure('wrong');
    } catch {
      setFailure('storage');
    }
  }

  function getError(): string | undefined {
    if (waitSeconds > 0) return t('lock.wait', { count: waitSeconds });
    if (failure === 'storage') return t('lock.checkFailed');
    if (failure === 'wrong' && status)
      return t(`lock.${kind}.wrong`, { count: status.remainingAttemptCount });
    return undefined;
  }

  return (
    <DigitEntry
      kind={kind}
      icon={kind === 'pin' ? undefined : KeyRound}
      title={t(`lock.${kind}.title`)}
      hint={kind === 'pin' ? undefined : t('lock.recoveryCode.hint')}
      error={getError()}
      isDisabled={waitSeconds > 0}
      onComplete={verifyDigits}
      secondaryActions={secondaryActions}
    />
  );
}
