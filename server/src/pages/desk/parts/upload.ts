import { LIMITS } from '@tracker/core/contract/limits';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { NamedFile } from '../../../catalogue/papers/sheet-images';
import { invalid, Refusal, tooLarge } from '../../../platform/http/refusal';
import { FileRefusal } from '../../../platform/spreadsheets/faults';
import { XLSX_TYPE } from '../../../platform/spreadsheets/sheet';

type Upload = NamedFile & { isCutShort: boolean };

export const SPREADSHEETS = '.xlsx,.csv,.tsv,.txt';

const megabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;

/** A form's fields, with each file field as a list. Files stay in memory: a roster must not reach the disk. */
export async function readUpload(request: FastifyRequest): Promise<Record<string, unknown>> {
  const typed = new Map<string, unknown>();
  const files = new Map<string, Upload[]>();
  let total = 0;
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      typed.set(part.fieldname, part.value);
      continue;
    }
    const bytes = await part.toBuffer();
    total += bytes.length;
    if (total > LIMITS.paperUploadBytes)
      throw tooLarge(`An upload may hold ${megabytes(LIMITS.paperUploadBytes)} in all.`);
    const chosen = part.filename ? [{ name: part.filename, bytes, isCutShort: part.file.truncated }] : [];
    files.set(part.fieldname, [...(files.get(part.fieldname) ?? []), ...chosen]);
  }
  return Object.fromEntries([...typed, ...files]);
}

export function filesIn(typed: Record<string, unknown>, name: string): NamedFile[] {
  const files = [typed[name]].flat().filter((file): file is Upload => Buffer.isBuffer((file as Upload)?.bytes));
  const large = files.find(({ isCutShort }) => isCutShort);
  if (large) throw tooLarge(`${large.name} is larger than ${megabytes(LIMITS.bodyBytes)}.`).about(name);
  return files;
}

/** Puts whatever is wrong with a file as a whole beside the field where it was chosen. */
export async function blameField<Result>(name: string, reading: Promise<Result>): Promise<Result> {
  return reading.catch((error: unknown) => {
    if (!(error instanceof Refusal) || error instanceof FileRefusal) throw error;
    throw error.about(name);
  });
}

export const noFileChosen = (): Refusal => invalid('Choose a file.').about('file');

export const sendWorkbook = (reply: FastifyReply, name: string, bytes: Buffer): FastifyReply =>
  reply
    .type(XLSX_TYPE)
    .header('content-disposition', `attachment; filename="${name.replace(/[^\w -]+/g, '').trim() || 'paper'}.xlsx"`)
    .send(bytes);
