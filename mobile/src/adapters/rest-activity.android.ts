import type { RestActivity } from '../ports/rest-activity';

/** Android has no Live Activities. There, the rest alert alone reaches the lock screen. */
export const phoneRestActivity: RestActivity = {
  async show() {},
  async end() {},
};
