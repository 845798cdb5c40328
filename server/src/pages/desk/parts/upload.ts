import { hash } from 'node:crypto';
import type { MultipartFile } from '@fastify/multipart';
import { LIMITS } from '@tracker/core/contract/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { prepareImage } from '../../../catalogue/images/prepare-image';
import type { Typed } from '../../../platform/html/form';
import { asRefusal } from '../../../platform/http/errors';
import { invalid, Refusal, tooLarge } from '../../../platform/http/refusal';
import { FileRefusal } from '../../../platform/spreadsheets/faults';
import { XLSX_TYPE } from '../../../platform/spreadsheets/sheet';

export const SPREADSHEETS = '.xlsx,.csv,.tsv,.txt';
/** The field whose files are shrunk as they arrive. */
export const IMAGES = 'images';

const SHRUNK_AT_ONCE = 2;

const megabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;

interface FileContent {
  mediaType: string;
  bytes: Buffer;
}

/** A file from a form. Its fault waits until it is wanted, so that the form can come back as it was typed. */
class Upload {
  constructor(
    readonly name: string,
    /** From the bytes as they were sent, so one paper's "figure1.png" never replaces another's. */
    readonly id: string,
    private readonly content: FileContent | Refusal,
  ) {}

  open(): FileContent {
    if (this.content instanceof Refusal) throw this.content;
    return this.content;
  }
}

/** A form's fields, with each file field as a list. Files stay in memory: a roster must not reach the disk. */
export async function readUpload(request: FastifyRequest): Promise<Typed> {
  const typed = new Map<string, unknown>();
  const files = new Map<string, Promise<Upload>[]>();
  const shrinking: Promise<unknown>[] = [];
  let [sent, held] = [0, 0];
  const isTooMuch = (): boolean => sent > LIMITS.paperUploadBytes || held > LIMITS.deskFormBytes;

  async function take({ fieldname, filename, mimetype, file }: MultipartFile, bytes: Buffer): Promise<Upload> {
    const id = hash('sha256', bytes, 'hex').slice(0, 24);
    const most = fieldname === IMAGES ? LIMITS.uploadedImageBytes : LIMITS.bodyBytes;
    try {
      if (file.truncated || bytes.length > most) throw tooLarge(`${filename} is larger than ${megabytes(most)}.`);
      const content = fieldname === IMAGES ? await prepareImage(bytes, filename) : { mediaType: mimetype, bytes };
      held += content.bytes.length;
      return new Upload(filename, id, content);
    } catch (error) {
      return new Upload(filename, id, asRefusal(error as FastifyError, request).about(fieldname));
    }
  }

  for await (const part of request.parts()) {
    if (part.type === 'field') {
      typed.set(part.fieldname, part.value);
      continue;
    }
    // `toBuffer` would keep every file's bytes until the request ends.
    const bytes = Buffer.concat(await part.file.toArray());
    sent += bytes.length;
    const chosen = part.filename && !isTooMuch() ? [take(part, bytes)] : [];
    files.set(part.fieldname, [...(files.get(part.fieldname) ?? []), ...chosen]);
    // The rest of the upload waits on the network, so only a few photographs are ever in memory.
    if (shrinking.push(...chosen) >= SHRUNK_AT_ONCE) await shrinking.shift();
  }
  for (const [name, uploads] of files) typed.set(name, await Promise.all(uploads));
  if (isTooMuch()) {
    const limits = `${megabytes(LIMITS.paperUploadBytes)} in all, and ${megabytes(LIMITS.deskFormBytes)} once its images are shrunk`;
    for (const name of files.keys()) typed.set(name, tooLarge(`An upload may hold ${limits}.`));
  }
  return Object.fromEntries(typed);
}

export function filesIn(typed: Typed, name: string): Upload[] {
  const chosen = typed[name];
  if (chosen instanceof Refusal) throw chosen;
  return [chosen].flat().filter((file) => file instanceof Upload);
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
