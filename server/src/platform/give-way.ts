import { getPriority, setPriority } from 'node:os';

/** A third of an ordinary process's share, so that it still ends soon on a machine that is never idle. */
const NICENESS = 5;

/** Lets a server on the same machine have the processor before this process. */
export const giveWay = (): void => setPriority(Math.max(getPriority(), NICENESS));
