import { SECOND } from './time';

export interface AssignmentWindow {
  opensAt: number | null;
  /** The last second that is still in time. */
  closesAt: number | null;
}

export const hasOpened = ({ opensAt }: AssignmentWindow, now: number): boolean => opensAt === null || now >= opensAt;
export const hasClosed = ({ closesAt }: AssignmentWindow, now: number): boolean =>
  closesAt !== null && now >= closesAt + SECOND;
export const isOpen = (window: AssignmentWindow, now: number): boolean =>
  hasOpened(window, now) && !hasClosed(window, now);
