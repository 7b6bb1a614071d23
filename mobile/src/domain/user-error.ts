/** A failure whose message is written for the user: what happened, and what to do about it. */
export class UserError extends Error {}
