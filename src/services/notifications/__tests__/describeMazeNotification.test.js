import { describeNotification } from '../describeNotification';

test.each([
  ['featured', 'Twisty is in Featured!'],
  ['removed', 'Twisty was taken out of the Game Zone'],
  ['hidden', 'Your teacher has hidden Twisty for now'],
  ['restored', 'Twisty is back in the Game Zone!'],
])('names a maze that is %s', (type, expectedSentence) => {
  const { sentenceParts } = describeNotification({
    type,
    actors: [],
    actorCount: 0,
    designTitle: null,
    commentBody: null,
    maze: { title: 'Twisty' },
  });
  expect(sentenceParts.join('')).toBe(expectedSentence);
});
