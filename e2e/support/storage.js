/** Runs in the page. Makes every file write fail. */
export function simulateFullDisk() {
  IDBObjectStore.prototype.put = () => {
    throw new DOMException('storage quota exceeded', 'QuotaExceededError');
  };
}
