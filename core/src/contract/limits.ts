/** Stated limits, apart from the schemas so that a page can read them without loading zod. */
export const LIMITS = {
  questionsPerPaper: 200,
  passagesPerPaper: 50,
  passagesPerQuestion: 8,
  eventsPerCall: 1_000,
  eventsPerAttempt: 20_000,
  writingCharacters: 50_000,
  bodyBytes: 5 * 1024 * 1024,
  /** Of a call from a parent, or from anyone who is not signed in. */
  publicBodyBytes: 64 * 1024,
  imageBytesPerQuestion: 5 * 1024 * 1024,
  unpackedWorkbookBytes: 20 * 1024 * 1024,
  /** Of a sheet with its images as they are sent, and of each image. */
  paperUploadBytes: 200 * 1024 * 1024,
  uploadedImageBytes: 25 * 1024 * 1024,
  /** Of a desk form as it is held in memory, once its images are shrunk. */
  deskFormBytes: 40 * 1024 * 1024,
  papersPerTrial: 4,
  classesPerTrial: 500,
  extraMinutes: 240,
  rosterRows: 20_000,
  reminderCharacters: 80,
  waitSeconds: 25,
} as const;
