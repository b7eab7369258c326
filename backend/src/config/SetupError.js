/** A problem that the operator fixes by changing a setting or running a command. */
export class SetupError extends Error {}
