export const CREATE_BODY: string[] = [];
