import { runCommand } from '../src/commands/run-command';
import { createThrowawayDatabase } from './throwaway-database';

// Runs before the tests, so that a missing database gives one message and not one for each test.
await runCommand(async () => {
  const throwaway = await createThrowawayDatabase();
  await throwaway.drop();
});
