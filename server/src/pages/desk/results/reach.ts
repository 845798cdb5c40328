import { isOffice, type Staff } from '../staff-access';

/** The classes whose results someone may see, as `attemptsOf` takes them. The office's are not narrowed. */
export const reachOf = (staff: Staff): string[] | undefined => (isOffice(staff) ? undefined : staff.classIds);
