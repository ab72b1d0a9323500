export const settings = {
  groups: {
    account: 'My account',
    device: 'On this device',
    safety: 'Staying safe',
    data: 'My data',
  },
  displayName: {
    title: 'Change my name',
    submit: 'Save name',
  },
  password: {
    title: 'Change password',
    screenTitle: 'Password',
    introduction: 'Your other devices will be signed out.',
    current: 'Current password',
    next: 'New password',
    submit: 'Save password',
    changed: 'Password changed',
  },
  addEmail: {
    title: 'Add an email',
    summary: 'For makers aged 13 and over',
    introduction: 'Aged 13 or over? You can share with everyone!',
    explanation:
      'Your maker code and pictures will stop working. You stay in your class, and work you shared there stays there.',
    tooYoung: 'Come back on your 13th birthday!',
    picturesLabel: 'Tap your 3 pictures, so we know it’s you',
    picturesMissing: 'Tap all 3 of your pictures.',
    submit: 'Add my email',
    added: 'Done! Next time, sign in with your email.',
  },
  textSize: {
    title: 'Text size',
    sample: 'Aa',
    names: { normal: 'Normal', large: 'Large', largest: 'Largest' },
  },
  rules: 'Community rules',
  contact: {
    title: 'Contact us',
    loading: 'Finding our address…',
    failed: 'Our address didn’t load. Tap to try again.',
    noMailApp: email => `Ask a grown-up to email ${email}`,
  },
  downloadData: 'Download my data',
  deleteAccount: 'Delete my account',

  push: {
    title: 'Alerts',
    message: 'Pop up likes, comments and class news while the app is open',
    notAllowed: 'Your teacher can turn these on for your class',
    denied:
      'This device has alerts switched off for Shapeshore. Allow them in its settings, then try again.',
    openSettings: 'Open device settings',
    deferred: 'We’ll open that when you’ve finished here.',
    channel: 'Likes, comments and class news',
    classSetting: {
      title: 'Alerts for students',
      enabled: 'Students can now switch on alerts',
      disabled: 'Alerts are off for this class',
      message: 'Lets class accounts switch on alerts in their own Settings',
    },
  },

  privacy: {
    title: 'Your privacy',
    link: 'How we look after your information',
    headline: 'Your things belong to you',
    summary: 'No adverts. No tracking. We never sell anything about you.',
    sections: {
      account: {
        title: 'What we know about you',
        points: [
          'Your maker name, your hero, the year you were born and your time zone.',
          'With a class account: your maker code and your 3 pictures. We don’t ask for your real name or an email.',
          'With an email account: your email, and your password in a scrambled form.',
          'When you joined, and when you last used the app.',
        ],
      },
      work: {
        title: 'What we keep for you',
        points: [
          'Your designs, mazes, maze times, challenge answers, competition entries, XP and badges.',
          'Your likes, comments, ratings, notifications, friends, classes and teacher’s feedback, and any blocks or reports.',
          'If you switch on alerts, a random code for that device, until you sign out.',
          'Our computers see your internet address. They use it to slow down anyone guessing passwords.',
        ],
      },
      audience: {
        title: 'Who can see it',
        points: [
          'Other makers can see your maker name, hero and level, with your likes, comments, maze times and whatever you share.',
          'With a class account, you share only with your class. Makers outside it see “A young maker”, not your name.',
          'Our safety team can look up your account and see what you share, to keep everyone safe.',
        ],
      },
      teacher: {
        title: 'If you are in a class',
        points: [
          'Your teacher sees the designs you save after joining, even unfinished ones, and your answers, posts, comments and progress.',
          'They can label you with your real name. Other makers can’t see the label.',
          'With a class account, they can see your maker code and pictures, and download or delete your account.',
        ],
      },
      choices: {
        title: 'You are in charge',
        points: [
          'We keep your things for as long as you have an account.',
          'In Settings you can download a copy. We keep that file for 2 days.',
          'You can also delete your account and everything in it. Other makers keep their remixes, without your name.',
          'Not sure about something? Ask a grown-up to write to us.',
        ],
      },
    },
  },
};
