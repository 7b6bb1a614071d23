import { saveWorkoutAsTemplate } from '../../actions/templates/save-workout-as-template';
import { useAction, type Action } from '../shell/use-action';

export function useSaveAsTemplate(workoutId: string): Action<[]> {
  return useAction('Couldn’t save the template', async (services) => {
    const { name } = await saveWorkoutAsTemplate(services, workoutId);
    services.dialogs.tell('Template saved', `You’ll find “${name}” among your templates.`);
  });
}
