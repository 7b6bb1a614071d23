import { deleteBodyEntry, saveBodyEntry } from '../../../src/actions/body/body-entries';
import { clearBodyGoal, setBodyGoal } from '../../../src/actions/body/body-goals';
import { readNewestBodyEntries } from '../../../src/storage/log/body/entries';
import { readBodyGoalTarget } from '../../../src/storage/log/body/goals';
import { onboardedApp, TODAY } from '../../support/services';

const weight = (date, value) => ({ metric: 'weight', date, value });

let services;
beforeEach(async () => {
  services = await onboardedApp();
  await saveBodyEntry(services, weight(TODAY, 80));
});
const storedEntries = (metric = 'weight') => readNewestBodyEntries(services.log, metric, 10);

test('a second entry for a day replaces the first', async () => {
  await saveBodyEntry(services, weight(TODAY, 81));
  expect(await storedEntries()).toEqual([weight(TODAY, 81)]);
});

test('correcting an entry’s date moves it', async () => {
  await saveBodyEntry(services, weight('2027-01-02', 80), TODAY);
  expect(await storedEntries()).toEqual([weight('2027-01-02', 80)]);
});

test('a refused correction leaves the entry as it was', async () => {
  await expect(saveBodyEntry(services, weight('2027-01-02', NaN), TODAY)).rejects.toThrow(
    'Enter a value above 0',
  );
  expect(await storedEntries()).toEqual([weight(TODAY, 80)]);
});

test('an entry cannot be dated in the future', async () => {
  await expect(saveBodyEntry(services, weight('2027-01-08', 80))).rejects.toThrow(
    'Choose today or an earlier date.',
  );
});

test('deleting a day’s weight leaves its body fat', async () => {
  await saveBodyEntry(services, { metric: 'body_fat', date: TODAY, value: 18 });
  await deleteBodyEntry(services, 'weight', TODAY);
  expect(await storedEntries('weight')).toEqual([]);
  expect(await storedEntries('body_fat')).toHaveLength(1);
});

test('clearing one goal leaves the others', async () => {
  await setBodyGoal(services, 'weight', 78);
  await setBodyGoal(services, 'body_fat', 15);
  await clearBodyGoal(services, 'weight');
  expect(await readBodyGoalTarget(services.log, 'weight')).toBeNull();
  expect(await readBodyGoalTarget(services.log, 'body_fat')).toBe(15);
});

test('a goal has the same limits as an entry', async () => {
  await expect(setBodyGoal(services, 'body_fat', 71)).rejects.toThrow('from 2 to 70%');
});
