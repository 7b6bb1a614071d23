import { memoize } from 'es-toolkit';

import { APPLE_HEALTH_WORDING } from '../../src/adapters/healthkit/healthkit-store';
import { SAMPLE_TYPES, type HealthSample, type SampleType } from '../../src/domain/health/samples';
import {
  HealthStoreBusyError,
  type HealthStore,
  type HealthStoreWording,
  type HealthWorkout,
} from '../../src/ports/health-store';
import type { Athlete } from '../athlete/athlete';
import { createSampleShelf, type SampleShelf } from './sample-shelf';

export interface StandInHealthOptions {
  samples?: HealthSample[];
  /** Whose samples are made when they are read, and keep coming as the clock moves. */
  athlete?: Athlete;
  birthYear?: number;
  isAccessRefused?: boolean;
  /** Which phone's store it passes for. */
  wording?: HealthStoreWording;
  /** The types that it can hold, if not all. */
  types?: readonly SampleType[];
}

export interface StandInHealthStore extends HealthStore {
  workouts: Map<string, HealthWorkout>;
  /** The type that each read asked for, oldest first. */
  requests: SampleType[];
  add(samples: HealthSample[]): void;
  remove(isGone: (sample: HealthSample) => boolean): void;
  /** Refuses or withdraws the reading of those types, or of all. */
  refuseAccess(types?: readonly SampleType[]): void;
  grantAccess(): void;
  setLocked(isLocked: boolean): void;
  setWritesFailing(areFailing: boolean): void;
  expireTokens(): void;
}

interface Token {
  generation: number;
  journalLength: number;
  athleteUntilMs: number;
}

export function createStandInHealthStore(options: StandInHealthOptions = {}): StandInHealthStore {
  const { athlete, wording = APPLE_HEALTH_WORDING } = options;
  const shelfOf = memoize<(type: SampleType) => SampleShelf>(createSampleShelf);
  const listeners: (() => void)[] = [];
  const state = { isLocked: false, areWritesFailing: false, tokenGeneration: 0 };
  let refusedTypes: readonly SampleType[] = options.isAccessRefused ? SAMPLE_TYPES : [];

  /** Every read starts here. It tells whether the type's samples may be seen. */
  function admit(type: SampleType): boolean {
    store.requests.push(type);
    if (state.isLocked) throw new HealthStoreBusyError('The phone is locked.');
    return !refusedTypes.includes(type);
  }

  function checkWritable(): void {
    if (state.areWritesFailing) throw new Error('The health store refused the write.');
  }

  function presentToken(type: SampleType): string {
    return JSON.stringify({
      generation: state.tokenGeneration,
      journalLength: shelfOf(type).journal.length,
      athleteUntilMs: athlete?.recordedUntilMs() ?? 0,
    } satisfies Token);
  }

  const store: StandInHealthStore = {
    ...wording,
    requestAccess: async () => {},
    openSettings: async () => {},
    readBirthYear: async () => options.birthYear ?? null,
    watch: async (listener) => void listeners.push(listener),
    sampleTypes: () => options.types ?? SAMPLE_TYPES,
    async readEarliestMs(type) {
      if (!admit(type)) return null;
      const earliestMs = Math.min(
        shelfOf(type).earliestMs(),
        athlete?.earliestMs(type) ?? Infinity,
      );
      return earliestMs === Infinity ? null : earliestMs;
    },
    async readSamples(type, span) {
      if (!admit(type)) return [];
      return shelfOf(type)
        .read(span)
        .concat(athlete?.read(type, span) ?? []);
    },
    async takeChangeToken(type) {
      admit(type);
      return presentToken(type);
    },
    async readChanges(type, token) {
      const nextToken = presentToken(type);
      if (!admit(type)) return { nextToken, changedAtMs: [], hasDeletions: false };
      const { generation, journalLength, athleteUntilMs } = JSON.parse(token) as Token;
      if (generation !== state.tokenGeneration) return null;

      const entries = shelfOf(type).journal.slice(journalLength);
      const recorded = athlete?.recordedAfter(type, athleteUntilMs) ?? [];
      const changedAtMs = [
        ...entries.filter((entry) => entry !== null),
        ...recorded.map((sample) => sample.startMs),
      ];
      return { nextToken, changedAtMs, hasDeletions: entries.includes(null) };
    },
    async saveWorkout(workout) {
      checkWritable();
      store.workouts.set(workout.id, workout);
      return `stored-${workout.id}`;
    },
    async deleteWorkout(workoutId) {
      checkWritable();
      store.workouts.delete(workoutId);
    },

    workouts: new Map(),
    requests: [],
    add(samples) {
      for (const sample of samples) shelfOf(sample.type).add(sample);
      listeners.forEach((listener) => listener());
    },
    remove: (isGone) => SAMPLE_TYPES.forEach((type) => shelfOf(type).remove(isGone)),
    refuseAccess: (types = SAMPLE_TYPES) => (refusedTypes = types),
    grantAccess: () => (refusedTypes = []),
    setLocked: (isLocked) => (state.isLocked = isLocked),
    setWritesFailing: (areFailing) => (state.areWritesFailing = areFailing),
    expireTokens: () => (state.tokenGeneration += 1),
  };
  store.add(options.samples ?? []);
  return store;
}
