import type { Routes } from '../../../platform/http/routes';
import { codesPage } from './codes';
import { trialFormPages } from './form';
import { trialListPage } from './list';
import { rollPages } from './roll';
import { seatPages } from './seat';

export const trialPages: Routes = async (app, services) => {
  for (const addPages of [trialListPage, trialFormPages, rollPages, seatPages, codesPage])
    await addPages(app, services);
};
