// Not the ports of `npm run dev`, so that the tests can run beside it.
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8181);
export const API_PORT = PREVIEW_PORT + 1;
