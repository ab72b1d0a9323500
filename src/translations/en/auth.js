export const auth = {
  tagline: 'Dream it. Build it. Print it.',
  startMaking: 'Start making',
  sessionExpired: 'Please sign in again. Your work is safe.',
  signIn: 'Sign in',
  signInTitle: 'Welcome back',
  signInIntroduction: 'Your island and your designs are waiting for you.',
  signUpTitle: 'Join the island',
  signUpIntroduction: 'Tell us a little about you, then start building!',
  createAccount: 'Create account',
  displayName: {
    label: 'Maker name',
    hint: 'A nickname is best. Keep your real name secret.',
    tooShort: minLength => `Choose a name with at least ${minLength} letters.`,
    tooLong: maxLength => `Keep your name to ${maxLength} letters or fewer.`,
  },
  email: {
    label: 'Email',
    empty: 'Type your email address.',
    invalid: 'An email address looks like name@example.com.',
  },
  password: {
    label: 'Password',
    hint: minLength => `At least ${minLength} characters.`,
    empty: 'Type your password.',
    tooShort: minLength => `Use at least ${minLength} characters.`,
    tooLong: maxLength => `Use ${maxLength} characters or fewer.`,
  },
  birthYear: {
    label: 'Year you were born',
    invalid: 'Type all four numbers of the year you were born.',
  },
  birthday: {
    label: 'Have you had your birthday this year?',
    yes: 'Yes',
    no: 'Not yet',
  },
  role: {
    label: 'I am a…',
    maker: 'Maker',
    teacher: 'Teacher or parent',
  },
  discard: {
    title: 'Leave sign-up?',
    message: 'What you have typed here will be cleared.',
    confirm: 'Leave',
    cancel: 'Keep going',
  },
};
