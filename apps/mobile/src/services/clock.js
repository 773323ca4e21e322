/** The device's wall clock, in milliseconds since the Unix epoch. */
export const clock = { now: () => Date.now() };
