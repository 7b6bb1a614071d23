export const CREATE_SETTINGS = [
  `create table settings (
    id integer primary key check (id = 1),
    unit text not null,
    sleepNeedMin integer not null,
    birthYear integer,
    maxHeartRateBpm integer,
    disclaimerAcceptedAtMs integer
  )`,
  `create table zoneChanges (
    fromMs integer primary key,
    zone text not null
  )`,
  `create table rescoreRequests (
    id integer primary key autoincrement,
    fromDate text not null
  )`,
];
