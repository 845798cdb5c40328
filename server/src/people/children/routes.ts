import { childrenReply, linkBody, linkReply } from '@tracker/core/contract/children';
import { idParams } from '@tracker/core/contract/common';
import { childBody, linkCodeReply, studentLinkReply } from '@tracker/core/contract/course';
import { PER_NETWORK } from '../accounts/throttle';
import { withOutstanding } from '../../results/homework/outstanding';
import { putRoute } from '../../platform/http/put-route';
import type { Routes } from '../../platform/http/routes';
import { issueLinkCode, redeemLinkCode } from './link-codes';
import { saveChildren } from './save-children';
import { issueStudentLink } from './student-link';

export const childRoutes: Routes = (app, { store, access, config, clock }) => {
  putRoute(app, store, { url: '/course/children/:id', summary: 'Save a child', body: childBody }, (write, id, body) =>
    saveChildren(write, [{ id, ...body }]),
  );

  app.post(
    '/course/children/:id/link-codes',
    {
      config: { caller: 'course' },
      schema: {
        summary: 'Issue a code for one guardian, good for 7 days',
        params: idParams,
        response: { 200: linkCodeReply },
      },
    },
    ({ params }) => store.write((write) => issueLinkCode(write, params.id)),
  );

  app.post(
    '/course/children/:id/student-link',
    {
      config: { caller: 'course' },
      schema: {
        summary: "Issue the child's link to the student page, replacing any other",
        params: idParams,
        response: { 200: studentLinkReply },
      },
    },
    async ({ params }) => ({ url: await store.write((write) => issueStudentLink(write, params.id, config.publicUrl)) }),
  );

  app.get(
    '/children',
    { config: { caller: 'parent' }, schema: { summary: 'The linked children', response: { 200: childrenReply } } },
    async ({ parentId }) => ({
      children: await withOutstanding(store.db, await access.children(parentId), clock()),
    }),
  );

  app.post(
    '/children/link',
    {
      config: { caller: 'parent', rateLimit: PER_NETWORK },
      schema: { summary: 'Link a child with a code', body: linkBody, response: { 200: linkReply } },
    },
    async ({ parentId, body }) => ({
      child: await access.child(parentId, await redeemLinkCode(store, parentId, body.code)),
    }),
  );
};
