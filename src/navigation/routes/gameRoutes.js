/** Friends and the profile. */
export const GAME_ROUTES = [];
