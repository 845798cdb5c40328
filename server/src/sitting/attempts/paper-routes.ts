import { paperBody } from '@tracker/core/contract/course';
import { putRoute } from '../../platform/http/put-route';
import type { Routes } from '../../platform/http/routes';
import { savePaper } from '../../catalogue/papers/save-paper';

export const paperRoutes: Routes = (app, { store }) => {
  const summary = 'Save a paper; correcting a key marks its attempts again';
  putRoute(app, store, { url: '/course/papers/:id', summary, body: paperBody }, savePaper);
};
