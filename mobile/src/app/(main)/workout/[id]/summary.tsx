export { SummaryScreen as default } from '../../../../features/workouts/summary-screen';
