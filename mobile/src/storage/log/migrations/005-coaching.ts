export const CREATE_COACHING: string[] = [];
