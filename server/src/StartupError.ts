/** A configuration problem that the operator can fix. Entry points print only its message. */
export class StartupError extends Error {}
