import type { BundledPicture, ExerciseMedia } from '../ports/exercise-media';

type Folder = ReturnType<typeof require.context>;

function findIn(folder: Folder, animationKey: string): BundledPicture | null {
  const file = `./${animationKey}.webp`;
  return folder.keys().includes(file) ? folder<BundledPicture>(file) : null;
}

// Each folder's long list of files is first loaded when a screen asks for a picture.
export const bundledExerciseMedia: ExerciseMedia = {
  findLoop: (key) => findIn(require.context('../../assets/animations', false, /\.webp$/), key),
  findStill: (key) => findIn(require.context('../../assets/stills', false, /\.webp$/), key),
};
