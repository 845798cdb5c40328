import { accountRoutes } from './accounts/routes';
import { attemptRoutes } from './attempts/routes';
import { childRoutes } from './children/routes';
import { collegeRoutes } from './college/routes';
import { homeworkRoutes } from './homework/routes';
import type { Routes } from './http/routes';
import { imageRoutes } from './images/routes';
import { leaderboardRoutes } from './leaderboard/routes';
import { liveRoutes } from './live/routes';
import { noticeRoutes } from './notices/routes';
import { paperRoutes } from './papers/routes';
import { progressRoutes } from './progress/routes';
import { reminderRoutes } from './reminders/routes';
import { reportRoutes } from './reports/routes';
import { settingsRoutes } from './settings/routes';
import { siteRoutes } from './site/routes';
import { studentRoutes } from './student/routes';
import { webAppRoutes } from './web-app/routes';

export const FEATURES: Routes[] = [
  accountRoutes,
  attemptRoutes,
  childRoutes,
  collegeRoutes,
  homeworkRoutes,
  imageRoutes,
  leaderboardRoutes,
  liveRoutes,
  noticeRoutes,
  paperRoutes,
  progressRoutes,
  reminderRoutes,
  reportRoutes,
  settingsRoutes,
  siteRoutes,
  studentRoutes,
  webAppRoutes,
];
