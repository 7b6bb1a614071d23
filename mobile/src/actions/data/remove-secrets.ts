import { SECRET_NAMES } from '../../ports/secrets';
import type { Services } from '../services';

export async function removeSecrets({ secrets }: Services): Promise<void> {
  for (const name of SECRET_NAMES) await secrets.remove(name);
}
