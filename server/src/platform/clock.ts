/** The one source of the present time, in milliseconds. SQL never asks for it. */
export type Clock = () => number;

export const systemClock: Clock = () => Date.now();
