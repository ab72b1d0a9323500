import dayjs from 'dayjs';
import { strings } from '../../translations';
import { isBoundaryBirthYear, signUpSchema } from '../accountSchemas';

const currentYear = dayjs().year();

function validateSignUp(overrides) {
  return signUpSchema.validate({
    role: 'maker',
    displayName: 'Robin',
    birthYear: '1990',
    email: 'robin@example.com',
    password: 'sandcastle',
    ...overrides,
  });
}

test('a display name is trimmed, composed and single-spaced', () => {
  const { value } = validateSignUp({ displayName: '  Zoe\u0308 \n Fox ' });
  expect(value.displayName).toBe('Zoë Fox');
});

test('a display name of only spaces is too short', () => {
  const { error } = validateSignUp({ displayName: '    ' });
  expect(error.message).toBe(strings.auth.displayName.tooShort(2));
});

test('length counts an emoji as one code point', () => {
  expect(
    validateSignUp({ displayName: '🚀'.repeat(24) }).error,
  ).toBeUndefined();
  expect(validateSignUp({ displayName: '🚀'.repeat(25) }).error.message).toBe(
    strings.auth.displayName.tooLong(24),
  );
});

test('a password keeps its surrounding spaces', () => {
  expect(validateSignUp({ password: ' sandcastle ' }).value.password).toBe(
    ' sandcastle ',
  );
});

test('a birth year with surrounding spaces becomes a number', () => {
  expect(validateSignUp({ birthYear: ' 1990 ' }).value.birthYear).toBe(1990);
});

test.each(['', '90', 'soon', '1990.5', String(currentYear + 1)])(
  'birth year %p is refused',
  birthYear => {
    expect(validateSignUp({ birthYear }).error.message).toBe(
      strings.auth.birthYear.invalid,
    );
  },
);

test.each([
  [13, 'maker', true],
  [14, 'maker', false],
  [18, 'maker', false],
  [18, 'teacher', true],
])('age %i at year end as a %s is a boundary: %p', (age, role, expected) => {
  expect(isBoundaryBirthYear(String(currentYear - age), role)).toBe(expected);
});
