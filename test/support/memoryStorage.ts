import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  failsToRead = false;
  failsToWrite = false;

  async getItem(key: string) {
    if (this.failsToRead) throw new Error('The storage cannot be read');
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.failsToWrite) throw new Error('The storage is full');
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.values.delete(key);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }
}
