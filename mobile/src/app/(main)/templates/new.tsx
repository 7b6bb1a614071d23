export { NewTemplateScreen as default } from '../../../features/templates/editor/editor-screens';
