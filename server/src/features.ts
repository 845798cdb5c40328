import { accountRoutes } from './accounts/routes';
import { attemptRoutes } from './attempts/routes';
import { challengeRoutes } from './challenges/routes';
import { childRoutes } from './children/routes';
import { collegeRoutes } from './college/routes';
import { deskRoutes } from './desk/routes';
import { homeworkRoutes } from './homework/routes';
import type { Routes } from './http/routes';
import { imageRoutes } from './images/routes';
import { leaderboardRoutes } from './leaderboard/routes';
import { liveRoutes } from './live/routes';
import { noticeRoutes } from './notices/routes';
import { paperRoutes } from './papers/routes';
import { progressRoutes } from './progress/routes';
import { questionRoutes } from './questions/routes';
import { reminderRoutes } from './reminders/routes';
import { reportRoutes } from './reports/routes';
import { rosterRoutes } from './roster/routes';
import { settingsRoutes } from './settings/routes';
import { siteRoutes } from './site/routes';
import { studentRoutes } from './student/routes';
import { todayRoutes } from './today/routes';
import { webAppRoutes } from './web-app/routes';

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
