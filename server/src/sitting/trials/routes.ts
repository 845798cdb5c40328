import { empty, idParams } from '@tracker/core/contract/common';
import { extraTimeBody, extraTimeParams, releaseReply, trialBody, trialReply } from '@tracker/core/contract/trials';
import { COURSE_API } from '../../people/staff/deeds';
import type { Routes } from '../../platform/http/routes';
import { writeAndFollowUp } from '../attempts/follow-ups';
import { closeTrial, releaseWhenFree } from './release';
import { saveTrial } from './save-trial';
import { giveExtraTime } from './tutor-actions';

export const trialRoutes: Routes = (app, services) => {
  const { store } = services;
  const config = { caller: 'course' } as const;

  app.put(
    '/course/trials/:id',
    {
      config,
      schema: {
        summary: 'Set papers to be sat in order under exam conditions',
        params: idParams,
        body: trialBody,
        response: { 200: trialReply },
      },
    },
    ({ params, body }) => writeAndFollowUp(store, (write) => saveTrial(write, params.id, body)),
  );

  app.put(
    '/course/trials/:id/extra-time/:childId',
    {
      config,
      schema: {
        summary: 'Give a child extra time',
        params: extraTimeParams,
        body: extraTimeBody,
        response: { 200: empty },
      },
    },
    async ({ params: { id, childId }, body }) => {
      await store.write((write) => giveExtraTime(write, { trialId: id, childId }, body.minutes));
      return {};
    },
  );

  app.post(
    '/course/trials/:id/release',
    {
      config,
      schema: {
        summary: 'Close a trial, and release its results once no one is sitting',
        params: idParams,
        response: { 200: releaseReply },
      },
    },
    async ({ params }) => {
      await store.write((write) => closeTrial(write, params.id, COURSE_API));
      return releaseWhenFree(services, params.id);
    },
  );
};
