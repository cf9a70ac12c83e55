import type { Clock } from '@/core/common/context';
import type { Authenticator } from '@/core/common/devices/authenticator';
import type { Cryptography } from '@/core/common/devices/cryptography';
import type { KeyValueStorage } from '@/core/common/devices/key-value-storage';

/** It has no database, so nothing of the lock can reach a backup, an export or an audit entry. */
export interface LockContext {
  clock: Clock;
  authenticator: Authenticator;
  cryptography: Cryptography;
  secureStorage: KeyValueStorage;
}
