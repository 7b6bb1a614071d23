import { BEFORE_ALL_DATES } from '../rescore-requests';
import type { CacheTables } from './cache';

/**
 * Raise it with any change to these tables, to the JSON in them or to how scores are worked out.
 * The cache has no migrations: one of another version is started afresh.
 */
export const CACHE_VERSION = 4;

const COLUMNS: Record<keyof CacheTables, string> = {
  syncStates: `
    type text primary key,
    changeToken text not null,
    earliestDay integer not null,
    readFromDay integer not null,
    recheckedOnDay integer,
    recheckedFromDay integer not null`,
  sampleDays: `
    utcDay integer not null,
    type text not null,
    samplesJson text not null,
    primary key (utcDay, type)`,
  heartRateDays: `
    utcDay integer primary key,
    bpmByMinute blob not null`,
  secondServiceValues: `
    date text not null,
    kind text not null,
    value real not null,
    primary key (date, kind)`,
  secondServiceReads: `
    kind text primary key,
    readUntil text,
    problem text`,
  healthDays: `
    date text primary key,
    hasNight integer not null,
    dayJson text not null`,
  bodyMeans: `
    type text not null,
    date text not null,
    value real not null,
    primary key (type, date)`,
  scores: `
    date text primary key,
    sleep integer,
    recovery integer,
    strain integer,
    scoresJson text not null`,
  sharedSummaries: `
    coachId text not null,
    date text not null,
    sleep integer,
    recovery integer,
    strain integer,
    primary key (coachId, date)`,
  rescoreRequests: `
    id integer primary key autoincrement,
    fromDate text not null`,
};

// Logged workouts have a Strain even if the health store never gives a sample.
const REQUEST_ALL_SCORES = `insert into rescoreRequests (fromDate) values ('${BEFORE_ALL_DATES}')`;

export const CREATE_CACHE = [
  ...Object.entries(COLUMNS).map(([table, columns]) => `create table ${table} (${columns})`),
  'create index nightDates on healthDays (hasNight, date)',
  REQUEST_ALL_SCORES,
];

export const EMPTY_CACHE = [
  ...Object.keys(COLUMNS).map((table) => `delete from ${table}`),
  REQUEST_ALL_SCORES,
];
