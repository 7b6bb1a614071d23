export const CREATE_WORKOUTS = [
  `create table workouts (
    id text primary key,
    title text not null,
    notes text not null,
    startedAtMs integer not null,
    endedAtMs integer not null,
    date text not null,
    zone text not null,
    bodyWeightKg real,
    templateId text,
    planId text,
    importId text,
    version integer not null,
    healthStoreId text,
    liftLoad real not null
  )`,
  `create index workoutsByStart on workouts (startedAtMs, id)`,
  `create index workoutsByDate on workouts (date, liftLoad)`,
  `create index workoutsDueInHealthStore on workouts (startedAtMs)
    where healthStoreId is null and importId is null`,
  `create table workoutExercises (
    workoutId text not null references workouts (id) on delete cascade,
    position integer not null,
    exerciseId text not null,
    logging text not null,
    bodyWeightShare real not null,
    notes text not null,
    restSeconds integer not null,
    superset integer,
    sets text not null,
    startedAtMs integer not null,
    countedSets integer not null,
    oneRepMaxKg real,
    heaviestKg real,
    setVolumeKg real,
    mostReps integer,
    longestSeconds real,
    primary key (workoutId, position)
  )`,
  // It carries the bests too, so that records are read from the index alone.
  `create index workoutExercisesByExercise on workoutExercises
    (exerciseId, startedAtMs, oneRepMaxKg, heaviestKg, setVolumeKg, mostReps, longestSeconds)`,
  `create table healthStoreDeletions (workoutId text primary key)`,
  `create table activeWorkout (
    onlyRow integer not null unique default 1 check (onlyRow = 1),
    id text primary key,
    details text not null
  )`,
  `create table activeExercises (
    workoutId text not null references activeWorkout (id) on delete cascade,
    position integer primary key,
    exercise text not null
  )`,
];
