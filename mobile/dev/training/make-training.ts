import { range } from 'es-toolkit';

import { addDays, daysBetween, mondayOf, type LocalDate } from '../../src/domain/calendar';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/durations';
import { findInCatalogue } from '../../src/domain/exercises/catalogue';
import {
  DEFAULT_REST_SECONDS,
  NO_VALUES,
  type LoggedExercise,
  type LoggedSet,
  type Workout,
} from '../../src/domain/workouts/workout';
import { instantMsAt, type Zone } from '../../src/domain/zoned-time';
import { createRandom, type Random } from '../athlete/random';
import { PROGRAMME, type ProgrammeLift } from './programme';

/** Days give four workouts a week with the odd one missed. Workouts give one a day. */
export type TrainingSize = { days: number } | { workouts: number };

interface Session {
  /** How strong the lifter was then, as a share of today. */
  strength: number;
  random: Random;
}

const SETS_PER_EXERCISE = 4;
const TRAINING_DAYS_AFTER_MONDAY = [0, 1, 3, 5];
const MISSED_SHARE = 0.07;
const EARLIEST_START_MIN = 17 * MINUTES_PER_HOUR;
const BEGINNER_STRENGTH = 0.6;
const GAIN_PER_DAY = 0.001;
const WEIGHT_STEP_KG = 2.5;
const MAIN_LIFT_REST_SECONDS = 180;

function trainingDates(size: TrainingSize, today: LocalDate, random: Random): LocalDate[] {
  const daysBefore = (count: number): LocalDate[] =>
    range(-count, 0).map((days) => addDays(today, days));
  if ('workouts' in size) return daysBefore(size.workouts);
  return daysBefore(size.days)
    .filter((date) => TRAINING_DAYS_AFTER_MONDAY.includes(daysBetween(mondayOf(date), date)))
    .filter(() => !random.chance(MISSED_SHARE));
}

function makeSet(lift: ProgrammeLift, isTimed: boolean, { strength, random }: Session): LoggedSet {
  const set: LoggedSet = { kind: 'working', ...NO_VALUES };
  const form = random.between(0.85, 1.1);
  if (lift.weightKg === null) {
    return { ...set, [isTimed ? 'seconds' : 'reps']: Math.round(lift.reps * strength * form) };
  }
  const weightKg = Math.round((lift.weightKg * strength) / WEIGHT_STEP_KG) * WEIGHT_STEP_KG;
  return { ...set, weightKg, reps: Math.round(lift.reps * form) };
}

function makeExercise(lift: ProgrammeLift, isMainLift: boolean, session: Session): LoggedExercise {
  const exercise = findInCatalogue(lift.exerciseId);
  if (!exercise) throw new Error(`The catalogue has no ${lift.exerciseId}.`);

  const sets = range(SETS_PER_EXERCISE).map(() =>
    makeSet(lift, exercise.logging === 'time', session),
  );
  if (isMainLift) {
    sets[0] = {
      ...makeSet(lift, false, { ...session, strength: session.strength / 2 }),
      kind: 'warmup',
    };
  }
  return {
    exerciseId: exercise.id,
    logging: exercise.logging,
    bodyWeightShare: exercise.bodyWeightShare,
    notes: '',
    restSeconds: isMainLift ? MAIN_LIFT_REST_SECONDS : DEFAULT_REST_SECONDS,
    superset: lift.superset ?? null,
    sets,
  };
}

/** Workouts of 24 sets, oldest first and ending before today, by someone who slowly gets stronger. */
export function makeTraining(
  size: TrainingSize,
  seed: number,
  { today, zone, newId }: { today: LocalDate; zone: Zone; newId(): string },
): Workout[] {
  const random = createRandom(seed);
  return trainingDates(size, today, random).flatMap((date, index) => {
    const day = PROGRAMME[index % PROGRAMME.length];
    if (!day) return [];

    const strength = Math.max(BEGINNER_STRENGTH, 1 - daysBetween(date, today) * GAIN_PER_DAY);
    const startedAtMs = instantMsAt(date, EARLIEST_START_MIN + random.wholeBetween(0, 90), zone);
    return {
      id: newId(),
      title: day.title,
      notes: '',
      startedAtMs,
      endedAtMs: startedAtMs + random.wholeBetween(52, 74) * MS_PER_MINUTE,
      date,
      zone,
      bodyWeightKg: 80,
      templateId: null,
      planId: null,
      importId: null,
      version: 1,
      healthStoreId: 'seeded',
      exercises: day.lifts.map((lift, position) =>
        makeExercise(lift, position === 0, { strength, random }),
      ),
    };
  });
}
