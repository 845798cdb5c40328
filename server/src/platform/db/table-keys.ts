import type { Tables } from './tables';

/** Each table's primary key. A table comes after those that it refers to, which is the order a restore needs. */
export const TABLE_KEYS: { [Name in keyof Tables]: (keyof Tables[Name] & string)[] } = {
  terms: ['id'],
  courses: ['id'],
  classes: ['id'],
  children: ['id'],
  memberships: ['childId', 'classId', 'joinedAt'],
  papers: ['id'],
  paperVersions: ['paperId', 'version'],
  questions: ['paperId', 'version', 'index'],
  images: ['id'],
  assignments: ['id'],
  attempts: ['id'],
  events: ['attemptId', 'seq'],
  writingMarks: ['attemptId', 'questionIndex'],
  topicMarks: ['attemptId'],
  parents: ['id'],
  tokens: ['hash'],
  erasedSignIns: ['hash'],
  links: ['parentId', 'childId'],
  linkCodes: ['hash'],
  reminders: ['id'],
  notices: ['id'],
  mails: ['id'],
  throttles: ['id'],
  deletionRequests: ['id'],
};
