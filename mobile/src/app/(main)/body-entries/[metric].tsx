export { EntriesScreen as default } from '../../../features/body/entries-screen';
