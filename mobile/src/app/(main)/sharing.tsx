export { SharingScreen as default } from '../../features/coach/sharing/sharing-screen';
