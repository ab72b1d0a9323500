/** The number of pictures in a picture password. */
export const PICTURE_PASSWORD_LENGTH = 3;

/** By picture id, in display order. Their names are `strings.classAccounts.pictures`. */
export const LOGIN_PICTURES = {
  apple: require('../assets/classAccounts/login-apple.png'),
  boat: require('../assets/classAccounts/login-boat.png'),
  cat: require('../assets/classAccounts/login-cat.png'),
  duck: require('../assets/classAccounts/login-duck.png'),
  fish: require('../assets/classAccounts/login-fish.png'),
  flower: require('../assets/classAccounts/login-flower.png'),
  house: require('../assets/classAccounts/login-house.png'),
  moon: require('../assets/classAccounts/login-moon.png'),
  robot: require('../assets/classAccounts/login-robot.png'),
  rocket: require('../assets/classAccounts/login-rocket.png'),
  star: require('../assets/classAccounts/login-star.png'),
  tree: require('../assets/classAccounts/login-tree.png'),
};
