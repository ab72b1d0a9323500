/** Returns `runExclusive(key, task)`, which runs the tasks of one key one at a time, in order. */
export function createKeyedLock() {
  const tailsByKey = new Map();

  return function runExclusive(key, task) {
    const result = (tailsByKey.get(key) ?? Promise.resolve()).then(task);
    const release = () => {
      if (tailsByKey.get(key) === tail) {
        tailsByKey.delete(key);
      }
    };
    const tail = result.then(release, release);
    tailsByKey.set(key, tail);
    return result;
  };
}
