import type { SecretName, Secrets } from '../../src/ports/secrets';

export function createStandInSecrets(): Secrets {
  const values = new Map<SecretName, string>();
  return {
    read: async (name) => values.get(name) ?? null,
    async write(name, value) {
      values.set(name, value);
    },
    async remove(name) {
      values.delete(name);
    },
  };
}
