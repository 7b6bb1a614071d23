export { HealthAccessScreen as default } from '../../features/onboarding/health-access-screen';
