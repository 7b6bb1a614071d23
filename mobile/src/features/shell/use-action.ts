import { useMutation } from '@tanstack/react-query';

import type { Services } from '../../actions/services';
import { messageFor } from './error-message';
import { useServices } from './services-context';

export interface Action<Inputs extends unknown[]> {
  run(...inputs: Inputs): void;
  isRunning: boolean;
}

/** Work that a tap starts. If it fails, an alert with that title says why. */
export function useAction<Inputs extends unknown[]>(
  failureTitle: string,
  work: (services: Services, ...inputs: Inputs) => Promise<unknown>,
): Action<Inputs> {
  const services = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: (inputs: Inputs) => work(services, ...inputs),
    onError: (error) => services.dialogs.tell(failureTitle, messageFor(error)),
  });
  return { run: (...inputs) => mutate(inputs), isRunning: isPending };
}
