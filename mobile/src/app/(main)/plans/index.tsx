export { PlansScreen as default } from '../../../features/coach/plans/plans-screen';
