export { MainLayout as default } from '../../features/shell/main-layout';

// A screen opened by a link still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };
