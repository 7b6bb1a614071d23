import type { RestActivity, RestCountdown } from '../../src/ports/rest-activity';

export interface StandInRestActivity extends RestActivity {
  showing(): RestCountdown | null;
}

export function createStandInRestActivity(): StandInRestActivity {
  let showing: RestCountdown | null = null;
  return {
    showing: () => showing,
    async show(countdown) {
      showing = countdown;
    },
    async end() {
      showing = null;
    },
  };
}
