import type { Profile } from '../../domain/profile-form';
import { removeSecrets } from '../data/remove-secrets';
import type { Services } from '../services';
import { changeSettings } from './change-settings';

export async function finishOnboarding(services: Services, profile: Profile): Promise<void> {
  // The iPhone's keychain can outlive an uninstall, and a new install must start signed out.
  await removeSecrets(services);
  await changeSettings(services, { ...profile, disclaimerAcceptedAtMs: services.clock.nowMs() });
}
