export { ActiveWorkoutScreen as default } from '../../../features/workout/active-workout-screen';
