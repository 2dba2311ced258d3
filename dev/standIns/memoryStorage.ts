import type { ListableStorage } from '@/services/storage/types';

export function memoryStorage(rows = new Map<string, string>()): ListableStorage {
  return {
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => void rows.set(key, value),
    removeItem: async (key) => void rows.delete(key),
  };
}
