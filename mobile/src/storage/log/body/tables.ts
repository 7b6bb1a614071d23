import type { BodyEntry, BodyGoal } from '../../../domain/body/body-metric';

export interface BodyTables {
  bodyEntries: BodyEntry;
  bodyGoals: BodyGoal;
}
