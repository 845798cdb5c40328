import type { EventType } from '@tracker/core/contract/attempts';
import type {
  AssignmentType,
  ChoiceKey,
  PaperKind,
  QuestionKind,
  Subject,
  Track,
  YearLevel,
} from '@tracker/core/contract/common';
import type { NoticeType } from '@tracker/core/contract/notices';
import type { StoredState } from '@tracker/core/rules/activity';
import type { Kysely } from 'kysely';

// On both engines instants are milliseconds, days are `YYYY-MM-DD`, marks are hundredths and flags are 0 or 1.
export type Flag = 0 | 1;
export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

export type MailKind = 'confirm' | 'sign_in' | 'reset' | 'already_registered';
export type TokenPurpose = 'session' | 'refresh' | 'confirm' | 'sign_in' | 'reset' | 'unsubscribe' | 'calendar';

export type StaffRole = 'office' | 'tutor' | 'marker';
export type DeedKind = 'marked' | 'corrected_key' | 'released' | 'unlinked' | 'erased_child' | 'erased_parent';

/** An attempt's columns that are null or 0 outside a trial. */
export type TrialSitting = {
  trialId: string | null;
  trialPosition: number | null;
  /** The paper's allowed time with the child's extra time. */
  ownSeconds: number | null;
  /** Nothing that is stamped later counts: the end of the child's own time, or a tutor's hand-in. */
  cutOffAt: number | null;
  /** Null unless the cut-off ended the paper before its page did. */
  handedInBy: 'server' | 'tutor' | null;
  /** When that was recorded, which after an outage is later than the cut-off. */
  handedInAt: number | null;
  /** From then until the page's own `submit`. */
  takesLateAnswers: Flag;
  /** Those that were stamped in time, arrived after such a hand-in, and were counted. */
  lateAnswers: number;
  /** Released while it took late answers, so further ones are stored and wait for a tutor to count them. */
  isFrozen: Flag;
  uncountedAnswers: number;
};

export const OUTSIDE_A_TRIAL = {
  ...{ trialId: null, trialPosition: null, ownSeconds: null, cutOffAt: null, handedInBy: null, handedInAt: null },
  ...{ takesLateAnswers: 0, lateAnswers: 0, isFrozen: 0, uncountedAnswers: 0 },
} as const satisfies TrialSitting;

export interface Tables {
  terms: { id: string; label: string; startsOn: string; endsOn: string };
  courses: { id: string; name: string; track: Track };
  classes: {
    id: string;
    name: string;
    courseId: string;
    /** Changes whenever the work that is set for it does. */
    workStamp?: string;
    /** Changes whenever a child who is or was in it does. */
    membersStamp?: string;
    /** A retired class keeps its history, and takes no more children or work. */
    retiredAt?: number | null;
  };
  children: {
    id: string;
    firstName: string;
    nickname: string;
    yearLevel: YearLevel;
    track: Track;
    studentTokenHash: string | null;
    /** Changes whenever the child's marks do; see `results/leaderboard/totals.ts`. */
    marksStamp?: string;
    /** One that an upgrade replaced for holding a real name. A course's sync may go on sending it. */
    formerNickname?: string | null;
    /** The office has yet to say that it has seen that replacement. */
    isRenameUnseen?: Flag;
  };
  /** A row per spell in a class; past spells decide past terms' boards. */
  memberships: { childId: string; classId: string; joinedAt: number; leftAt: number | null };
  /** What is still to be stored of a large roster that has been accepted. `changes` is JSON. */
  enrolmentParts: { position: number; changes: string };
  papers: {
    id: string;
    courseId: string;
    title: string;
    subject: Subject;
    kind: PaperKind;
    allowedSeconds: number;
    passPercent: number;
    questionCount: number;
    maxScore: number;
    /** The one that a new attempt is given. `maxScore` is this version's. */
    version: number;
    /** JSON: the running `Timings` of its first sittings. */
    timings?: string;
    /** Changes whenever any child's marks for it do. */
    marksStamp?: string;
  };
  /** A paper's words. Once a version has an attempt its words never change, and an edit makes the next. */
  paperVersions: {
    paperId: string;
    version: number;
    /** Changes whenever its rendering would. */
    stamp: string;
    /** Each question's letters, joined by commas ("ABCD,ABC,"), so that intake checks an answer from one row. */
    choiceKeys: string;
    /** JSON: the `writingIndexes` and `sections` that Live shows. */
    layout: string;
    /** JSON: `{ id, title, textMd }[]`. */
    passages: string;
  };
  questions: {
    /** The same in every version. */
    id: string;
    paperId: string;
    version: number;
    index: number;
    /** The version in which its key began. The rows of one index and line share key, marks, topic and explanation. */
    line: number;
    kind: QuestionKind;
    stemMd: string;
    /** JSON: `{ key, textMd }[]`. */
    choices: string;
    /** JSON: `string[]`. */
    passageIds: string;
    correctKey: ChoiceKey | null;
    /** Letters, run together. */
    alsoCorrect: string;
    voided: Flag;
    explanationMd: string;
    marks: number;
    topic: string | null;
  };
  images: {
    id: string;
    mediaType: string;
    bytes: Buffer;
    /** Follows the bytes, so that an address can be cached for good. */
    stamp: string;
    /** When a sweep first found that no paper shows it. */
    unusedSince: number | null;
  };
  /** A release sets its last four instants in turn, so that any server can carry it on. */
  trials: {
    id: string;
    title: string;
    courseId: string;
    /** JSON: `string[]`, in order. */
    paperIds: string;
    opensAt: number;
    closesAt: number;
    releaseAt: number;
    reminders: Flag;
    /** No paper starts from here on. */
    closedAt: number | null;
    /** No one is sitting, and papers are no longer held back from marking. */
    unsealedAt: number | null;
    /** Every paper that was held is marked, so results may be compared. */
    releasedAt: number | null;
    /** Every parent has their notice. */
    toldAt: number | null;
  };
  /** What a tutor has given one child. A child with no row has the trial's own times. */
  trialSeats: {
    trialId: string;
    childId: string;
    extraMinutes?: number;
    /** The next paper may be started until then, even where its own window has closed. */
    startBy?: number | null;
    /** Of the sign-in code for a college computer, and of the token that it is exchanged for. */
    codeHash?: string | null;
    passHash?: string | null;
  };
  assignments: {
    id: string;
    paperId: string;
    classId: string;
    dueDate: string;
    type: AssignmentType;
    opensAt: number | null;
    closesAt: number | null;
    createdAt: number;
    /** A trial has one for each class and paper, and they change only with it. */
    trialId?: string | null;
    /** From 1. */
    trialPosition?: number | null;
  };
  attempts: TrialSitting & {
    id: string;
    childId: string;
    paperId: string;
    assignmentId: string | null;
    /** Of the paper, as it was when the attempt was made. */
    version: number;
    /** Read it through `stateAt`. */
    state: StoredState;
    startedAt: number;
    /** The start as last sent, by which a repeated sync is known after the server's clock has passed it. */
    claimedStartAt?: number | null;
    lastWorkAt: number;
    submittedAt: number | null;
    /** Null until the state is `marked`. */
    score: number | null;
    /** That version's maximum when it was last marked. Null stands for the paper's own. */
    outOf?: number | null;
    /** As submitted, and 0 until then. They repeat the snapshot so that a child's history is read from one index. */
    activeSeconds: number;
    idleSeconds: number;
    /** The child's first submission of this paper: the one that a leaderboard counts. */
    isFirst: Flag;
    hasStalled: Flag;
    /** When the stall was noticed. */
    stalledAt?: number | null;
    /** Our student page's last call; null on another platform. */
    heardAt?: number | null;
    /** Watchers have been woken to see that contact is lost. Read contact itself through `contactAt`. */
    isUnheard?: Flag;
    /** The student page that sent the latest events, if it named itself. */
    lastPage?: string | null;
    lastReminderAt: number | null;
    revision: number;
    eventCount: number;
    /** JSON: the folded `Activity`. */
    activity: string;
  };
  events: {
    attemptId: string;
    seq: number;
    at: number;
    /** The time as sent, which `at` replaces when it was ahead of the server's clock. */
    claimedAt: number;
    type: EventType;
    questionIndex: number | null;
    chosenKey: ChoiceKey | null;
    flagged: Flag;
    words: number;
    writtenText: string | null;
  };
  /** Superseded drafts that have left `events`. Each is Brotli JSON: the rows without attempt or text, and their texts. */
  packedDrafts: { attemptId: string; firstSeq: number; lastSeq: number; events: Buffer; texts: Buffer };
  draftsToPack: { attemptId: string };
  /** Work on a paper's attempts that a change has left for later writes, which go in order of child. */
  followUps: { paperId: string; kind: 'mark' | 'tell'; afterChildId: string };
  writingMarks: { attemptId: string; questionIndex: number; score: number; feedbackMd: string };
  /** `topics` is JSON: the `TopicMarks` of a marked attempt whose paper has any. */
  topicMarks: { attemptId: string; childId: string; topics: string };
  parents: {
    id: string;
    email: string;
    displayName: string;
    passwordHash: string;
    createdAt: number;
    confirmedAt: number | null;
    tourSeen: Flag;
    pushToken: string | null;
    paperStarted: Flag;
    stalled: Flag;
    challengeDeadline: Flag;
    challengeReport: Flag;
    resultReady?: Flag;
    /** Null until the parent has said yes or no. */
    byEmail?: Flag | null;
  };
  tokens: {
    hash: string;
    purpose: TokenPurpose;
    parentId: string;
    /** Shared by every token that descends from one sign-in. */
    signInId: string | null;
    expiresAt: number;
    spentAt: number | null;
    /** On the pair that a refresh gives: the hash of the token that it spent, and an id that the two share. */
    issuedFor?: string | null;
    pairId?: string | null;
    /** When either of that pair was first presented, which shows that the reply arrived. */
    presentedAt?: number | null;
  };
  /** The hashes of erased accounts' refresh tokens, tied to nobody, so that their phones can be told. */
  erasedSignIns: { hash: string; expiresAt: number };
  links: { parentId: string; childId: string; linkedAt: number };
  linkCodes: { hash: string; childId: string; expiresAt: number; usedAt: number | null };
  reminders: {
    id: string;
    attemptId: string;
    parentId: string;
    text: string;
    sentAt: number;
    atSecond: number;
    deliveredAt: number | null;
  };
  notices: {
    id: number;
    parentId: string;
    type: NoticeType;
    /** What the notice is about; unique with the parent and type, so that none is raised twice. */
    topic: string;
    childId: string;
    paperId: string;
    attemptId: string | null;
    assignmentId: string | null;
    createdAt: number;
    trialId?: string | null;
    /** A disproved stall's. The row stays, since its id may be a phone's cursor and must not be given out again. */
    isWithdrawn?: Flag;
    /** Null unless it is waiting to be mailed. */
    mailDueAt?: number | null;
    mailTries?: number;
  };
  /** Mail still to be sent. Its token is made at sending, so no secret is stored in the clear. */
  mails: { id: string; parentId: string; kind: MailKind; createdAt: number; dueAt: number; tries: number };
  throttles: { id: string; key: string; expiresAt: number };
  deletionRequests: { id: string; parentId: string | null; requestedAt: number };
  staff: {
    id: string;
    email: string;
    name: string;
    role: StaffRole;
    /** Null until the invitation is accepted. */
    passwordHash: string | null;
    /** Of the latest mailed link, which sets the password. */
    linkHash?: string | null;
    linkExpiresAt?: number | null;
    mailAskedAt?: number | null;
    /** Null unless a link is waiting to be mailed. */
    mailDueAt?: number | null;
    mailTries?: number;
  };
  /** Only a tutor has any. */
  staffClasses: { staffId: string; classId: string };
  deskSignIns: {
    hash: string;
    /** Null for a sign-in with the course key. */
    staffId: string | null;
    expiresAt: number;
    /** A form that the last sign-in's end interrupted, as a query string, until its page has been drawn again. */
    keptForm?: string | null;
    keptUrl?: string | null;
  };
  scriptClaims: { attemptId: string; signInId: string; claimedAt: number };
  /** Each attempt with a writing mark, and who gave the latest, so that they are listed without reading `attempts`. */
  markedScripts: { attemptId: string; childId: string; markedAt: number; staffId: string | null };
  deeds: {
    id: number;
    at: number;
    /** The name at the time, which outlasts the person's removal. */
    doer: string;
    kind: DeedKind;
    childId: string | null;
    parentId: string | null;
    what: string;
  };
}

export type Db = Kysely<Tables>;
export type Row<Name extends keyof Tables> = Tables[Name];

/** For work on tables by name, or on those of an earlier format. */
export type AnyRow = Record<string, unknown>;
export type AnyDb = Kysely<Record<string, AnyRow>>;
export const untyped = (db: Db): AnyDb => db as unknown as AnyDb;
