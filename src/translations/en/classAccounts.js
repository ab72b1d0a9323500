export const classAccounts = {
  pictures: {
    apple: 'Apple',
    boat: 'Boat',
    cat: 'Cat',
    duck: 'Duck',
    fish: 'Fish',
    flower: 'Flower',
    house: 'House',
    moon: 'Moon',
    robot: 'Robot',
    rocket: 'Rocket',
    star: 'Star',
    tree: 'Tree',
  },
};
