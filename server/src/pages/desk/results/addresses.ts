export const RESULTS = '/desk/results';

export const historyUrl = (childId: string): string => `${RESULTS}/children/${childId}`;
export const attemptUrl = (attemptId: string): string => `${RESULTS}/attempts/${attemptId}`;

/** Without a version, of the latest. */
export const analysisUrl = (paperId: string, version?: number | string): string =>
  `${RESULTS}/papers/${paperId}${version ? `/versions/${version}` : ''}`;
