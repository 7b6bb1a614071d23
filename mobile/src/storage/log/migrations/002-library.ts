export const CREATE_LIBRARY: string[] = [];
