export const lock = {
  prompt: 'Unlock your books',
  digitProgress: '{{entered}} of {{total}} digits entered',
  wait_one: 'Too many wrong tries.\nTry again in 1 second.',
  wait_other: 'Too many wrong tries.\nTry again in {{count}} seconds.',
  checkFailed: 'Could not check the lock. Try again, or restart the phone.',
  locked: {
    title: 'Your books are locked',
    message: 'Unlock with this phone’s fingerprint, face or screen lock.',
    unlock: 'Unlock',
  },
  pin: {
    title: 'Enter your PIN',
    wrong_one: 'Wrong PIN. 1 try left.',
    wrong_other: 'Wrong PIN. {{count}} tries left.',
    forgot: 'Forgot PIN?',
    useDeviceLock: 'Use phone lock',
  },
  recoveryCode: {
    title: 'Enter your recovery code',
    hint: 'The 12 digits that you wrote down when you set the PIN.',
    label: 'Recovery code: {{digits}}',
    wrong_one: 'Wrong code. 1 try left.',
    wrong_other: 'Wrong code. {{count}} tries left.',
    usePin: 'Enter PIN instead',
  },
  setup: {
    required: {
      title: 'Protect your books',
      message:
        'This phone has no screen lock, so anyone who picks it up could read your books. Set a 6-digit PIN to keep them private.',
    },
    offered: {
      title: 'Add an app PIN?',
      message:
        'Your phone’s screen lock already protects your books. A PIN lets you in when the fingerprint or face check fails. You can also set it later in Settings.',
    },
    start: 'Set a PIN',
    choose: 'Choose a 6-digit PIN',
    chooseHint: 'Avoid birthdays and easy numbers.',
    confirm: 'Enter the PIN again',
    mismatch: 'The two PINs did not match. Choose it again.',
    recoveryTitle: 'Your recovery code',
    recoveryMessage:
      'If you forget the PIN, this code lets you set a new one. It is shown only now, so write it on paper and keep it away from this phone.',
    recoveryDone: 'I have written it down',
  },
} as const;
