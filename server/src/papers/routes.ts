import { paperBody } from '@tracker/core/contract/course';
import { putRoute } from '../http/put-route';
import type { Routes } from '../http/routes';
import { savePaper } from './save-paper';

export const paperRoutes: Routes = (app, { store }) => {
  const summary = 'Save a paper; correcting a key marks its attempts again';
  putRoute(app, store, { url: '/course/papers/:id', summary, body: paperBody }, savePaper);
};
