import { z } from 'zod';
import { child } from './children';

export const rosterReply = z.object({
  children: z.array(child.omit({ track: true })).describe("One for each of the file's rows, in its order."),
});
