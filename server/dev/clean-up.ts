type CleanUpStep = () => Promise<unknown>;
export type AtEnd = (step: CleanUpStep) => void;

function interruption(): Promise<never> {
  return new Promise((_resolve, reject) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => reject(new Error('Interrupted.')));
    }
  });
}

/** Runs the steps given to `atEnd`, last first, when the work ends, fails or is interrupted. */
export async function withCleanUp(work: (atEnd: AtEnd) => Promise<void>): Promise<void> {
  const steps: CleanUpStep[] = [];
  try {
    await Promise.race([interruption(), work((step) => steps.push(step))]);
  } finally {
    for (const step of steps.toReversed()) await step();
  }
}
