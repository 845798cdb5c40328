import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { idParams } from '@tracker/core/contract/common';
import { wholePaperReply } from '@tracker/core/contract/student';
import { LRUCache } from 'lru-cache';
import { listImages, shownImageIds } from '../../catalogue/images/queries';
import { ownVersion, readPaperText, type VersionOf } from '../../catalogue/papers/queries';
import { renderPaper } from '../../catalogue/papers/render-paper';
import { findSealingTrial, isSealed, sealed } from '../../catalogue/trials/queries';
import { batched } from '../../platform/db/batched';
import { findById } from '../../platform/db/find';
import { prepared } from '../../platform/db/prepared';
import type { Db, Row } from '../../platform/db/tables';
import { groupBy } from '../../platform/group-by';
import { conflict, notFound } from '../../platform/http/refusal';
import type { Routes } from '../../platform/http/routes';
import { createOwnAttempts } from './own-attempts';

/** Of papers, and again of images: several trials' worth. */
const REMEMBERED_BYTES = 24 * 2 ** 20;

type Stamped = VersionOf & { stamp: string };

interface Packed {
  json: Buffer;
  gzipped: Buffer;
  /** Each image that it shows, with its stamp. */
  images: Map<string, string>;
}

async function pack(db: Db, of: VersionOf): Promise<Packed> {
  const text = await readPaperText(db, of);
  const images = new Map((await listImages(db, shownImageIds(text))).map(({ id, stamp }) => [id, stamp]));
  const addresses = new Map([...images].map(([id, stamp]) => [id, `/student/images/${id}?v=${stamp}`]));
  const json = Buffer.from(JSON.stringify(wholePaperReply.parse(await renderPaper(text, addresses))));
  return { json, gzipped: await promisify(gzip)(json), images };
}

/** Latest first. */
const readUnfinished = prepared((db, { childIds }: { childIds: readonly string[] }) =>
  db
    .selectFrom('attempts')
    .innerJoin('papers', 'papers.id', 'attempts.paperId')
    .innerJoin('paperVersions', ownVersion)
    .select(['attempts.id', 'childId', 'attempts.paperId', 'attempts.version', 'stamp', 'trialId'])
    .where('childId', 'in', childIds)
    .where('submittedAt', 'is', null)
    .orderBy('lastWorkAt', 'desc'),
);

/** A child's paper and its images. Each is prepared once, but every call checks that the child is sitting it. */
export const wholePaperRoutes: Routes = (app, services) => {
  const { db } = services.store;
  const config = { caller: 'student' } as const;
  const own = createOwnAttempts(services);
  const bounds = { maxSize: REMEMBERED_BYTES, ignoreFetchAbort: true };
  const papers = new LRUCache<string, Packed, VersionOf>({
    ...bounds,
    sizeCalculation: ({ json, gzipped }) => json.length + gzipped.length,
    fetchMethod: (_key, _stale, { context }) => pack(db, context),
  });
  const packed = (of: Stamped): Promise<Packed> =>
    papers.forceFetch(`${of.paperId} ${of.version} ${of.stamp}`, { context: of });
  const images = new LRUCache<string, Row<'images'>, string>({
    ...bounds,
    sizeCalculation: ({ bytes }) => bytes.length,
    fetchMethod: (_key, _stale, { context }) => findById(db, 'images', context),
  });

  const listUnfinished = batched(async (childIds: readonly string[]) => {
    const rows = await readUnfinished(db, { childIds });
    const byChild = groupBy(rows, ({ childId }) => childId);
    return childIds.map((id) => byChild.get(id) ?? []);
  });

  /** A paper that a trial has sealed opens only through the trial's own attempt. */
  const isWithheld = async ({ paperId, trialId }: Pick<Row<'attempts'>, 'paperId' | 'trialId'>): Promise<boolean> =>
    trialId === null && isSealed(await findSealingTrial(db, paperId), { trialId }, services.clock());

  app.get(
    '/student/attempts/:id/questions',
    {
      config,
      compress: false,
      schema: {
        summary: 'The whole paper of an unfinished attempt, without its key',
        params: idParams,
        response: { 200: wholePaperReply },
      },
    },
    async ({ studentId = '', params, headers }, reply) => {
      const attempt = (await listUnfinished(studentId)).find(({ id }) => id === params.id);
      if (!attempt) {
        await own.find(studentId, params.id);
        throw conflict('attempt_ended', 'This paper has been submitted');
      }
      if (await isWithheld(attempt)) throw sealed();
      const { json, gzipped } = await packed(attempt);
      const takesGzip = headers['accept-encoding']?.includes('gzip');
      if (takesGzip) reply.header('content-encoding', 'gzip');
      // Bytes skip the serialiser, and these were parsed by the schema as they were packed.
      return reply.type('application/json; charset=utf-8').send((takesGzip ? gzipped : json) as never);
    },
  );

  app.get(
    '/student/images/:id',
    { config, compress: false, schema: { summary: 'An image in a paper that the child is sitting', params: idParams } },
    async ({ studentId = '', passTrialId, params: { id } }, reply) => {
      for (const attempt of await listUnfinished(studentId)) {
        const stamp = (await packed(attempt)).images.get(id);
        if (stamp === undefined || (passTrialId && attempt.trialId !== passTrialId) || (await isWithheld(attempt)))
          continue;
        const { mediaType, bytes } = await images.forceFetch(`${id} ${stamp}`, { context: id });
        // A code is for a college's computer, on which nothing may be left.
        if (passTrialId) return reply.type(mediaType).header('cache-control', 'no-store').send(bytes);
        // The address holds the stamp. A shared computer's next child has another token, and so no use of this copy.
        return reply
          .type(mediaType)
          .headers({ 'cache-control': 'private, max-age=86400, immutable', vary: 'authorization' })
          .send(bytes);
      }
      throw notFound('such image');
    },
  );
};
