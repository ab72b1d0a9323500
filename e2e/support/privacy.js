import { getButton, getField, openSettings } from './screens';

export async function openDataDownload(page) {
  await openSettings(page);
  await getButton(page, 'Download my data').tap();
}

export async function openAccountDeletion(page) {
  await openSettings(page);
  await getButton(page, 'Delete my account').tap();
}

export async function submitDeletionPassword(page, password) {
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Delete for ever').tap();
}

/** Returns the device's key-value entries and file paths that mention `userId`. */
export function listDeviceTraces(page, userId) {
  return page.evaluate(async id => {
    const getResult = request =>
      new Promise(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const entries = Object.entries(localStorage).map(entry => entry.join('='));
    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        entries.push(...(await getResult(store.getAllKeys())));
      }
      database.close();
    }
    return entries.filter(entry => entry.includes(id));
  }, userId);
}
