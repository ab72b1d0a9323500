import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const CLASS_SIZE = 200;
// The index of a user at the design limit.
const MAX_INDEX_MB = 1.2;

test('AsyncStorage on Android has room for the design indexes of a whole class', () => {
  const properties = readFileSync(resolve('android/gradle.properties'), 'utf8');
  const sizeMb = /^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(properties)?.[1];
  expect(Number(sizeMb)).toBeGreaterThan(CLASS_SIZE * MAX_INDEX_MB);
});
