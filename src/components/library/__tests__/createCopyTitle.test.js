import { createCopyTitle } from '../createCopyTitle';

test('a short title gains the suffix', () => {
  expect(createCopyTitle('Rocket')).toBe('Rocket copy');
});

test('a title at the limit is cut between code points', () => {
  expect(createCopyTitle('🚀'.repeat(40))).toBe(`${'🚀'.repeat(35)} copy`);
});
