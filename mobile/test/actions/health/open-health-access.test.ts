import { createStandInHealthStore } from '../../../dev/stand-ins/health-store';
import { openHealthAccess } from '../../../src/actions/health/open-health-access';
import { ordinaryNights, scoresOn } from '../../support/health';
import { onboardedApp } from '../../support/services';

let services;
let healthStore;
beforeEach(async () => {
  healthStore = createStandInHealthStore({ samples: ordinaryNights(3), isAccessRefused: true });
  healthStore.openSettings = jest.fn();
  services = await onboardedApp({ healthStore });
});

test('access that is given at the prompt brings the scores, without a trip to the settings', async () => {
  healthStore.requestAccess = async () => healthStore.grantAccess();
  await openHealthAccess(services);
  expect((await scoresOn(services)).sleep.value).toBe(100);
  expect(healthStore.openSettings).not.toHaveBeenCalled();
});

test('the settings open when asking changes nothing', async () => {
  await openHealthAccess(services);
  expect(healthStore.openSettings).toHaveBeenCalledTimes(1);
});
