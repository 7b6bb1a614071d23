export const TOPICS = [
  'scores',
  'healthSync',
  'googleHealth',
  'body',
  'workouts',
  'exercises',
  'templates',
  'coaching',
] as const;
export type Topic = (typeof TOPICS)[number];

type Listener = (topics: readonly Topic[]) => void;

/** How actions, which also run without any screen, tell screens what to read again. */
export interface Changes {
  announce(...topics: Topic[]): void;
  /** Gives back a function that stops the listening. */
  subscribe(listener: Listener): () => void;
}

export function createChanges(): Changes {
  const listeners = new Set<Listener>();
  return {
    announce: (...topics) => listeners.forEach((listener) => listener(topics)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
