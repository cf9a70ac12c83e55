import type { KeyValueStorage } from '@/core/common/devices/key-value-storage';

export function createLocalStorage(namespace: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(`${namespace}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${namespace}:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${namespace}:${key}`),
  };
}
