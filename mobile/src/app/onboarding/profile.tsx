export { ProfileScreen as default } from '../../features/onboarding/profile-screen';
