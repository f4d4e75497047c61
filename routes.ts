/** Named here, not found by Expo Router, so that an entry point in any folder gets the same routes. */
export const routes = require.context('./app', true, /\.tsx$/);
