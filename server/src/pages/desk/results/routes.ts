import type { Routes } from '../../../platform/http/routes';
import { analysisPage } from './analysis';
import { attemptPage } from './attempt';
import { gridPage } from './grid';
import { gridSheet } from './grid-sheet';
import { historyPage } from './history';

export const resultPages: Routes = async (app, services) => {
  for (const addPages of [gridPage, gridSheet, historyPage, attemptPage, analysisPage]) await addPages(app, services);
};
