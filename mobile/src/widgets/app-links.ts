export const APP_SCHEME = 'baseline';
export const TODAY_URL = `${APP_SCHEME}:///`;
export const ACTIVE_WORKOUT_URL = `${APP_SCHEME}://workout/active`;
