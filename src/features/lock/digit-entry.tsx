import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { PIN_LENGTH, RECOVERY_CODE_LENGTH } from '@/core/lock/set-pin';
import type { SecretKind } from '@/core/lock/verify-secret';
import { useServices } from '@/services/services-context';
import { Keypad, type KeypadKey } from '@/ui/keypad';
import { Text } from '@/ui/text';

import { PinDots, RecoveryCodeText } from './digit-displays';
import { LockLayout, type LockLayoutProps } from './lock-layout';

const DIGIT_COUNTS: Record<SecretKind, number> = { pin: PIN_LENGTH, recoveryCode: RECOVERY_CODE_LENGTH };
/** Two lines, so that an error does not move the dots. */
const STATUS_STYLE = { minHeight: 50 };

type DigitEntryProps = Pick<LockLayoutProps, 'icon' | 'title' | 'secondaryActions'> & {
  kind: SecretKind;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  isDisabled?: boolean;
  /** Called with the last digit. Keys are ignored until it settles, and the digits are then cleared. */
  onComplete: (digits: string) => Promise<void>;
};

export function DigitEntry({
  kind,
  hint,
  error,
  isDisabled,
  onComplete,
  ...layoutProps
}: DigitEntryProps): ReactNode {
  const { haptics } = useServices();
  const [digits, setDigits] = useState('');

  // The error of a disabled keypad is a countdown, which would be announced every second.
  useEffect(() => {
    if (error && !isDisabled) AccessibilityInfo.announceForAccessibility(error);
  }, [error, isDisabled]);

  async function handleKeyPress(key: KeypadKey): Promise<void> {
    if (digits.length === DIGIT_COUNTS[kind]) return;
    haptics.notifySelection();
    const newDigits = key === 'delete' ? digits.slice(0, -1) : digits + key;
    setDigits(newDigits);
    if (newDigits.length < DIGIT_COUNTS[kind]) return;
    await onComplete(newDigits);
    setDigits('');
  }

  return (
    <LockLayout
      {...layoutProps}
      keypad={<Keypad tone="header" isDisabled={isDisabled} onKeyPress={handleKeyPress} />}
    >
      {kind === 'pin' ? <PinDots digitCount={digits.length} /> : <RecoveryCodeText digits={digits} />}
      <Text
        role={error ? 'alert' : undefined}
        color={error ? 'onHeaderWarning' : 'onHeaderSecondary'}
        align="center"
        style={STATUS_STYLE}
      >
        {error ?? hint}
      </Text>
    </LockLayout>
  );
}
