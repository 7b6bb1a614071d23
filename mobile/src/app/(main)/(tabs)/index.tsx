export { LoadingState as default } from '../../../ui/loading-state';
