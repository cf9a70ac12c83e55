import type { ConfirmationRequest } from '@/core/common/devices/confirm';
import type { Services } from '@/services/services';

import { FakeDatePicker } from './fake-date-picker';
import { createFakeFileServices } from './fake-files';
import { createLockContext, createMemoryStorage } from './fake-lock-context';
import type { TestContext } from './test-context';

/** Each confirmation is accepted and each authentication succeeds, until a test says otherwise. */
export function createFakeServices({ database, clock, generateId }: TestContext) {
  return {
    ...createFakeFileServices(),
    ...createLockContext(),
    database,
    clock,
    generateId,
    appVersion: '1.2.3',
    confirm: jest.fn(async (_request: ConfirmationRequest) => true),
    databaseRecovery: { openReplacement: jest.fn(), activateReplacement: jest.fn() },
    DatePicker: FakeDatePicker,
    deviceLanguageCode: 'en',
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn(), notifySelection: jest.fn() },
    preferenceStorage: createMemoryStorage(),
    screenProtection: {
      hideFromAppSwitcher: jest.fn(async () => {}),
      setDialogsHidden: jest.fn(async () => {}),
    },
    setNativeTheme: jest.fn(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
