import { z } from 'zod';

const DEFAULT_APP_ID = 'com.example.baseline';

/** What both an iOS bundle id and an Android package allow. */
const APP_ID_PATTERN = /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i;
const LOCAL_HOST_PATTERNS = [
  /^localhost$/,
  /\.local$/,
  /^\[::1\]$/,
  /^(127|10)(\.\d+){3}$/,
  /^(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
];

export interface BuildSettings {
  appId: string;
  coachServerUrl?: string;
  googleIosClientId?: string;
}

function isEncryptedOrLocal(address: string): boolean {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || LOCAL_HOST_PATTERNS.some((pattern) => pattern.test(hostname));
}

const environmentSchema = z.object({
  APP_ID: z
    .string()
    .regex(APP_ID_PATTERN, `Use letters, digits and dots, as in ${DEFAULT_APP_ID}.`)
    .default(DEFAULT_APP_ID),
  COACH_SERVER_URL: z
    .url({
      protocol: /^https?$/,
      error: 'Give a whole address that starts with https://.',
      abort: true,
    })
    .refine(isEncryptedOrLocal, 'Use https, unless the server is on your own network.')
    .optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().endsWith('.apps.googleusercontent.com').optional(),
});

/** An empty variable counts as unset. */
export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const filledIn = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(filledIn);
  if (error) throw new Error(`A build setting is wrong.\n${z.prettifyError(error)}`);
  return {
    appId: data.APP_ID,
    coachServerUrl: data.COACH_SERVER_URL?.replace(/\/+$/, ''),
    googleIosClientId: data.GOOGLE_IOS_CLIENT_ID,
  };
}

/** Google sends an iOS client back to its own id, written backwards. */
export function googleRedirectScheme(clientId: string): string {
  return clientId.split('.').reverse().join('.');
}
