export { PlanScreen as default } from '../../../features/coach/plans/plan-screen';
