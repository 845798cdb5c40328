import { linkBody, linkReply } from '@tracker/core/contract/children';
import { idParams } from '@tracker/core/contract/common';
import { childBody, linkCodeReply, studentLinkReply } from '@tracker/core/contract/course';
import { putRoute } from '../../platform/http/put-route';
import type { ParentRoutes } from '../access';
import { PER_NETWORK } from '../accounts/throttle';
import { issueLinkCode, redeemLinkCode } from './link-codes';
import { saveChildren } from './save-children';
import { issueStudentLink } from './student-link';

export const childRoutes: ParentRoutes = (app, { store, access, config }) => {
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
