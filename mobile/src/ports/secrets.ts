export const SECRET_NAMES = ['coachSession', 'googleTokens'] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

export interface Secrets {
  /** Null means that there is none. A read that fails, as on a locked phone, rejects instead. */
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}
