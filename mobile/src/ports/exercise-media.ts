/** What `require` gives for a bundled picture. */
export type BundledPicture = number;

/** Both give null when the app has no file for that key. */
export interface ExerciseMedia {
  findLoop(animationKey: string): BundledPicture | null;
  findStill(animationKey: string): BundledPicture | null;
}
