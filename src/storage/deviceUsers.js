// Every location that `userStorage.js` and `writeExportFile.js` name after a user's id.
const USER_KEY_PATTERN = /^users\/([^/]+)\//;

function listParentDirectories({ documentDirectory, cacheDirectory }) {
  return [
    `${documentDirectory}/users`,
    `${cacheDirectory}/users`,
    `${cacheDirectory}/exports`,
  ];
}

function getKeyOwnerId(key) {
  return USER_KEY_PATTERN.exec(key)?.[1];
}

/** Resolves with the id of each user who has a file or a key on this device. Ids may repeat. */
export async function listStoredUserIds({ fileSystem, keyValueStore }) {
  const userIds = (await keyValueStore.getAllKeys()).map(getKeyOwnerId);
  for (const directory of listParentDirectories(fileSystem)) {
    if (await fileSystem.hasPath(directory)) {
      userIds.push(...(await fileSystem.listDirectory(directory)));
    }
  }
  return userIds.filter(Boolean);
}

/** Removes the user's files, queue and caches. `listStoredUserIds` finds whatever a kill leaves. */
export async function removeStoredUser({ fileSystem, keyValueStore }, userId) {
  for (const directory of listParentDirectories(fileSystem)) {
    await fileSystem.removePath(`${directory}/${userId}`);
  }
  const keys = await keyValueStore.getAllKeys();
  await Promise.all(
    keys
      .filter(key => getKeyOwnerId(key) === userId)
      .map(key => keyValueStore.removeItem(key)),
  );
}
