import { promisify } from 'node:util';
import { brotliCompress, brotliDecompress, constants } from 'node:zlib';
import type { Db, Row } from '../../platform/db/tables';
import type { EventRow } from './event-rows';

// Each draft repeats nearly all of the one before it, so a run of them compresses a hundredfold and nothing need go.

export type EventFacts = Omit<EventRow, 'attemptId' | 'writtenText'>;

const OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

const compress = (values: unknown[]): Promise<Buffer> => promisify(brotliCompress)(JSON.stringify(values), OPTIONS);
const expand = async <Value>(bytes: Buffer): Promise<Value[]> =>
  JSON.parse(String(await promisify(brotliDecompress)(bytes)));

/** `drafts` are of one attempt, in order, and at least one. */
export async function packOf(attemptId: string, drafts: readonly EventRow[]): Promise<Row<'packedDrafts'>> {
  return {
    attemptId,
    firstSeq: drafts[0]?.seq ?? 0,
    lastSeq: drafts.at(-1)?.seq ?? 0,
    events: await compress(drafts.map((draft) => ({ ...draft, attemptId: undefined, writtenText: undefined }))),
    texts: await compress(drafts.map(({ writtenText }) => writtenText)),
  };
}

/** Adds an attempt's packed events, without their text, to those just read from `events`. A sweep may move one in between. */
export async function withPackedEvents<Loose extends { seq: number }>(
  db: Db,
  attemptId: string,
  loose: Loose[],
): Promise<(Loose | EventFacts)[]> {
  const packs = await db.selectFrom('packedDrafts').select('events').where('attemptId', '=', attemptId).execute();
  if (packs.length === 0) return loose;
  const seen = new Set(loose.map(({ seq }) => seq));
  const packed = await Promise.all(packs.map(({ events }) => expand<EventFacts>(events)));
  return [...loose, ...packed.flat().filter(({ seq }) => !seen.has(seq))];
}

/** Those of these events that are packed, exactly as they were stored. */
export async function unpackEvents(db: Db, attemptId: string, seqs: readonly number[]): Promise<EventRow[]> {
  if (seqs.length === 0) return [];
  const packs = await db
    .selectFrom('packedDrafts')
    .select(['events', 'texts'])
    .where('attemptId', '=', attemptId)
    .where('firstSeq', '<=', Math.max(...seqs))
    .where('lastSeq', '>=', Math.min(...seqs))
    .execute();
  const wanted = new Set(seqs);
  const found: EventRow[] = [];
  for (const pack of packs) {
    const [events, texts] = await Promise.all([expand<EventFacts>(pack.events), expand<string>(pack.texts)]);
    for (const [slot, event] of events.entries()) {
      if (wanted.has(event.seq)) found.push({ ...event, attemptId, writtenText: texts[slot] ?? null });
    }
  }
  return found;
}
