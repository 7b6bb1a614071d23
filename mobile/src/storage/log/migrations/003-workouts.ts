export const CREATE_WORKOUTS: string[] = [];
