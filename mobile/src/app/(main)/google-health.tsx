export { GoogleHealthScreen as default } from '../../features/google-health/google-health-screen';
