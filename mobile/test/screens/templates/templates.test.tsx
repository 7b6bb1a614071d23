import { screen } from '@testing-library/react-native';

import { readTemplates } from '../../../src/storage/log/library/templates';
import { openApp, tap, typeInto } from '../../support/screens';
import { onboardedApp } from '../../support/services';
import { BENCH_PRESS, SQUAT } from '../../support/workouts';

let services;
beforeEach(async () => {
  services = await onboardedApp();
  await openApp(services, '/templates');
});

async function ownTemplates() {
  return (await readTemplates(services.log)).filter((template) => !template.isBuiltIn);
}

async function beginTemplate() {
  await tap('New template');
  await typeInto('Template name', 'Monday');
  await tap('Add exercise');
}

test('starting a template opens a workout with its sets and rest times', async () => {
  await tap('Start 5×5 B');

  expect(screen.getByLabelText('Barbell Squat set 5 reps')).toHaveProp('placeholder', '5');
  expect(screen.getAllByRole('button', { name: /Rest 3:00/ })).toHaveLength(3);
});

test('a new template keeps its exercises, targets and superset', async () => {
  await beginTemplate();
  await tap('Select Barbell Squat', 'checkbox');
  await tap('Barbell Bench Press');
  await tap('Add 2 exercises');
  await typeInto('Barbell Squat set 1 weight', '82,5');
  await tap('Barbell Squat options');
  await tap('Superset with next');
  await tap('Save');

  expect(screen.getByRole('button', { name: 'Start Monday' })).toBeOnTheScreen();
  expect((await ownTemplates())[0].items).toMatchObject([
    { exerciseId: SQUAT, superset: 1, sets: [{ weightKg: 82.5 }, {}, {}] },
    { exerciseId: BENCH_PRESS, superset: 1 },
  ]);
});

test('an exercise created in the picker can be added at once', async () => {
  await beginTemplate();
  await typeInto('Search exercises', 'Garage Press');
  await tap('Create your own');
  await tap(/^Primary muscles/);
  await tap('Chest');
  await tap('Save exercise');
  await tap('Add 1 exercise');

  expect(screen.getByLabelText('Garage Press set 1 reps')).toBeOnTheScreen();
});

test('a value out of range is marked, and the template is not saved', async () => {
  await beginTemplate();
  await tap('Barbell Squat');
  await typeInto('Barbell Squat set 1 reps', '500');
  await tap('Save');
  await tap('OK');

  expect(screen.getByText('Enter whole reps from 1 to 100.')).toBeOnTheScreen();
  expect(await ownTemplates()).toEqual([]);
});

test('a built-in template is edited as a copy', async () => {
  await tap('Full Body A');
  await tap('Duplicate to edit');
  await tap('Edit template');
  await typeInto('Plank set 1 seconds', '90');
  await tap('Save');

  expect(screen.getByText(/^3 sets of 1:30, 0:45/)).toBeOnTheScreen();
  expect(await ownTemplates()).toMatchObject([{ name: 'Full Body A copy' }]);
});

test('deleting a template asks first', async () => {
  await tap('Push');
  await tap('Duplicate to edit');
  await tap('Delete template');
  expect(await ownTemplates()).toHaveLength(1);

  await tap('Delete');
  expect(await ownTemplates()).toEqual([]);
});

test('saving with no name says so, since the field may be out of view', async () => {
  await tap('New template');
  await tap('Save');

  expect(screen.getByText('Give it a name at the top first.')).toBeOnTheScreen();
});

test('a finished workout can update the template that it came from', async () => {
  await beginTemplate();
  await tap('Barbell Squat');
  await tap('Save');
  await tap('Start Monday');
  await typeInto('Barbell Squat set 1 weight', '105');
  await typeInto('Barbell Squat set 1 reps', '5');
  await tap('Barbell Squat set 1 done', 'checkbox');
  await tap('Finish');
  await tap('Finish');
  await tap('Update template');
  await tap('Update');

  expect(await ownTemplates()).toMatchObject([
    { name: 'Monday', items: [{ sets: [{ weightKg: 105, reps: 5 }] }] },
  ]);
});
