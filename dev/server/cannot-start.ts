/** Its message is one sentence that says what to do. */
export class CannotStart extends Error {}
