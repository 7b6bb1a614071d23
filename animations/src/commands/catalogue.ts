import { readCatalogue } from '../catalogue/read-catalogue';
import { writeExercises } from '../catalogue/write-exercises';
import { CATALOGUE_FOLDER } from '../paths';

const { entries, problems } = readCatalogue(CATALOGUE_FOLDER);
if (problems.length > 0) {
  console.error(`${problems.join('\n')}\nexercises.json is unchanged.`);
  process.exitCode = 1;
} else {
  writeExercises(entries);
  console.log('Wrote %d exercises.', entries.length);
}
