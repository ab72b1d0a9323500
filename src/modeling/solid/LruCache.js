/** A map that drops its least recently used entry beyond `capacity`. */
export class LruCache {
  constructor(capacity) {
    this.capacity = capacity;
    this.entries = new Map();
  }

  getOrCreate(key, createValue) {
    const value = this.entries.get(key) ?? createValue();
    this.entries.delete(key);
    this.entries.set(key, value);
    if (this.entries.size > this.capacity) {
      this.entries.delete(this.entries.keys().next().value);
    }
    return value;
  }
}
