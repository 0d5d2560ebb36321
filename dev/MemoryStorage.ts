import type { KeyValueStorage } from '../app/services/storage/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  rejectsReads = false;
  rejectsWrites = false;

  async getItem(key: string) {
    if (this.rejectsReads) throw new Error(`Reading key "${key}" is rejected.`);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.rejectsWrites) throw new Error(`Writing key "${key}" is rejected.`);
    this.values.set(key, value);
  }
}
