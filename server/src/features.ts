import { accountRoutes } from './people/accounts/routes';
import { attemptRoutes } from './sitting/attempts/routes';
import { challengeRoutes } from './results/challenges/routes';
import { childRoutes } from './people/children/routes';
import { collegeRoutes } from './catalogue/college/routes';
import { deskRoutes } from './pages/desk/routes';
import { homeworkRoutes } from './results/homework/routes';
import type { Routes } from './platform/http/routes';
import { imageRoutes } from './catalogue/images/routes';
import { leaderboardRoutes } from './results/leaderboard/routes';
import { liveRoutes } from './sitting/live/routes';
import { noticeRoutes } from './people/notices/routes';
import { paperRoutes } from './sitting/attempts/paper-routes';
import { progressRoutes } from './results/progress/routes';
import { questionRoutes } from './results/questions/routes';
import { reminderRoutes } from './sitting/reminders/routes';
import { reportRoutes } from './results/reports/routes';
import { rosterRoutes } from './people/roster/routes';
import { settingsRoutes } from './people/settings/routes';
import { siteRoutes } from './pages/site/routes';
import { studentRoutes } from './sitting/student/routes';
import { todayRoutes } from './results/today/routes';
import { webAppRoutes } from './pages/web-app/routes';

export const FEATURES: Routes[] = [
  accountRoutes,
  attemptRoutes,
  challengeRoutes,
  childRoutes,
  collegeRoutes,
  deskRoutes,
  homeworkRoutes,
  imageRoutes,
  leaderboardRoutes,
  liveRoutes,
  noticeRoutes,
  paperRoutes,
  progressRoutes,
  questionRoutes,
  reminderRoutes,
  reportRoutes,
  rosterRoutes,
  settingsRoutes,
  siteRoutes,
  studentRoutes,
  todayRoutes,
  webAppRoutes,
];
