import { fixture, importIntoNewApp, strongCsv } from '../../support/import';

test.each([
  ['strong', 'Datum,Training,Dauer,Übung,Satz,Gewicht,Wdh.,Strecke,Sekunden,Notiz,Notizen,RPE'],
  [
    'strong-semicolons',
    'Nr.;Datum;Training;Dauer (Sek.);Übung;Satz;Gewicht (kg);Wdh.;RPE;Strecke;Sekunden;Notiz;Notizen',
  ],
])('%s in any other language is read by the order of its columns', async (name, headings) => {
  expect(await importIntoNewApp(fixture(name).replace(/.*/, headings))).toEqual(
    await importIntoNewApp(fixture(name)),
  );
});

test('an older translated Strong file has no duration', async () => {
  const { workouts, sets } = await importIntoNewApp(
    `Fecha,Rutina,Ejercicio,Serie,Peso,Rep.,Distancia,Segundos,Notas,Notas de rutina,RPE
2018-05-02 09:00:00,Pierna,Squat (Barbell),1,90,5,0,0,,,`,
  );
  expect(sets).toMatchObject([{ weightKg: 90, reps: 5 }]);
  expect(workouts[0].endedAtMs).toBe(workouts[0].startedAtMs);
});

test.each([
  [
    'RPE last',
    'Nr.;Datum;Training;Dauer (Sek.);Übung;Satz;Gewicht (kg);Wdh.;Strecke;Sekunden;Notiz;Notizen;RPE',
    '1;2025-03-03 07:30:00;Rumpf;3600;Plank;1;10;;;60;;;8',
  ],
  [
    'no notes',
    'Datum,Training,Dauer,Übung,Satz,Gewicht,Wdh.,Strecke,Sekunden,RPE',
    '2025-03-03 07:30:00,Rumpf,1h 3min,Plank,1,10,0,0,60,8',
  ],
  [
    'unit columns',
    'Datum;Training;Übung;Satz;Gewicht;Einheit;Wdh.;RPE;Strecke;Einheit;Sekunden;Notiz;Notizen;Dauer',
    '2022-03-03 07:30:00;Rumpf;Plank;1;10;kg;;8;;;60;;;1h 3m',
  ],
])(
  'a translated Strong file with %s has each value read from its own column',
  async (_shape, headings, row) => {
    const { sets } = await importIntoNewApp(`${headings}\n${row}`);
    expect(sets).toMatchObject([
      { weightKg: 10, reps: null, seconds: 60, distanceM: null, rpe: 8 },
    ]);
  },
);

test('Strong’s rest and note rows are known in any language', async () => {
  const english = fixture('strong-semicolons');
  const german = english.replace('"Rest Timer"', '"Ruhezeit"').replace('"Note"', '"Notiz"');
  expect(german).toContain('Ruhezeit');
  expect(await importIntoNewApp(german)).toEqual(await importIntoNewApp(english));
});

test('the oldest Strong files name their units as headings', async () => {
  const { sets } = await importIntoNewApp(
    `Date,Workout Name,Exercise Name,Set Order,lb,Reps,mi,Seconds,Notes
2016-05-02 09:00:00,Carries,Farmer Walk,0,100,0,0.5,0,`,
  );
  expect(sets).toMatchObject([{ weightKg: expect.closeTo(45.36), distanceM: 804.672 }]);
});

test('a backslash and an n in a note is a line break', async () => {
  const { exercises } = await importIntoNewApp(strongCsv(Array(2).fill({ Notes: 'Belt\\nChalk' })));
  expect(exercises[0].notes).toBe('Belt\nChalk');
});

describe('FitNotes 2', () => {
  const HEADINGS =
    'Date,Exercise,Category,Weight (kg),Weight (lbs),Reps,Distance,Distance Unit,Time,Notes,Kind';

  test.each(['100,220.46', '100,', ',220.46'])('the weights “%s” are 100 kg', async (weights) => {
    const { sets } = await importIntoNewApp(
      `${HEADINGS}\n2025-01-05,Deadlift,Back,${weights},3,,,,,wr`,
    );
    expect(sets[0].weightKg).toBeCloseTo(100);
  });

  test('a time without hours is minutes and seconds', async () => {
    const { sets } = await importIntoNewApp(`${HEADINGS}\n2025-01-05,Plank,Abs,,,,,,01:30,,t`);
    expect(sets[0].seconds).toBe(90);
  });
});
