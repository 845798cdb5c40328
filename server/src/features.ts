import { HOUR, MINUTE, SECOND } from '@tracker/core/rules/time';
import { collegeRoutes } from './catalogue/college/routes';
import { imageRoutes } from './catalogue/images/routes';
import { removeUnusedImages } from './catalogue/images/unused-images';
import { deskRoutes } from './pages/desk/routes';
import { siteRoutes } from './pages/site/routes';
import { webAppRoutes } from './pages/web-app/routes';
import type { ParentRoutes } from './people/access';
import { deleteExpiredRows } from './people/accounts/expired-rows';
import { accountRoutes } from './people/accounts/routes';
import { childRoutes } from './people/children/routes';
import { finishEnrolments } from './people/children/store-enrolments';
import { sendDueMail } from './people/mail/send-due-mail';
import { mailNotices } from './people/notices/notice-mail';
import { noticeRoutes } from './people/notices/routes';
import { rosterRoutes } from './people/roster/routes';
import { settingsRoutes } from './people/settings/routes';
import { sendStaffMail } from './people/staff/staff-mail';
import type { Job } from './platform/jobs';
import { calendarRoutes } from './results/calendar/routes';
import { remindOfChallenges } from './results/challenges/remind-of-challenges';
import { challengeRoutes } from './results/challenges/routes';
import { collegeResultRoutes } from './results/college/routes';
import { homeworkRoutes } from './results/homework/routes';
import { leaderboardRoutes } from './results/leaderboard/routes';
import { progressRoutes } from './results/progress/routes';
import { questionRoutes } from './results/questions/routes';
import { reportRoutes } from './results/reports/routes';
import { todayRoutes } from './results/today/routes';
import { finishFollowUps } from './sitting/attempts/follow-ups';
import { packDrafts } from './sitting/attempts/pack-drafts';
import { sweepQuietAttempts } from './sitting/attempts/quiet-attempts';
import { attemptRoutes } from './sitting/attempts/routes';
import { liveRoutes } from './sitting/live/routes';
import { reminderRoutes } from './sitting/reminders/routes';
import { wholePaperRoutes } from './sitting/student/paper-routes';
import { studentRoutes } from './sitting/student/routes';
import { sweepReleases } from './sitting/trials/release';
import { trialRoutes } from './sitting/trials/routes';
import { sweepTimeUp } from './sitting/trials/time-up';

export const FEATURES: ParentRoutes[] = [
  accountRoutes,
  attemptRoutes,
  calendarRoutes,
  challengeRoutes,
  childRoutes,
  collegeResultRoutes,
  collegeRoutes,
  deskRoutes,
  homeworkRoutes,
  imageRoutes,
  leaderboardRoutes,
  liveRoutes,
  noticeRoutes,
  progressRoutes,
  questionRoutes,
  reminderRoutes,
  reportRoutes,
  rosterRoutes,
  settingsRoutes,
  siteRoutes,
  studentRoutes,
  todayRoutes,
  trialRoutes,
  webAppRoutes,
  wholePaperRoutes,
];

/** Each is safe to repeat, to miss, and to run on several servers at once. */
export const JOBS = {
  quietAttempts: { run: sweepQuietAttempts, pause: SECOND },
  timeUp: { run: sweepTimeUp, pause: SECOND },
  releases: { run: sweepReleases, pause: SECOND },
  enrolments: { run: finishEnrolments, pause: SECOND },
  followUps: { run: finishFollowUps, pause: SECOND },
  drafts: { run: packDrafts, pause: 5 * SECOND },
  challengeDeadlines: { run: remindOfChallenges, pause: 3 * SECOND },
  mail: { run: sendDueMail, pause: SECOND / 4 },
  staffMail: { run: sendStaffMail, pause: SECOND / 2 },
  noticeMail: { run: mailNotices, pause: SECOND / 2 },
  unusedImages: { run: removeUnusedImages, pause: HOUR },
  expiredRows: { run: deleteExpiredRows, pause: 10 * MINUTE },
} satisfies Record<string, Job>;
