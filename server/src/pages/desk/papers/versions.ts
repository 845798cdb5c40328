import { counted } from '@tracker/core/rules/counted';
import {
  listSatVersions,
  readPaperText,
  selectQuestions,
  type PaperText,
  type VersionOf,
} from '../../../catalogue/papers/queries';
import { findById } from '../../../platform/db/find';
import type { Db, Row } from '../../../platform/db/tables';
import type { Asked } from '../../../platform/html/form';
import { notFound } from '../../../platform/http/refusal';
import { paperPlacing, type Placing } from './details-form';

export interface Version extends VersionOf {
  text: PaperText;
  attempts: number;
  /** By question. Versions in which a question has the same line share its key. */
  lines: number[];
  isLatest: boolean;
  url: string;
  /** The same in every version. */
  placing: Placing;
}

/** A paper's latest version, then those before it that have been sat, newest first. */
export async function readVersions(
  db: Db,
  paper: Pick<Row<'papers'>, 'id' | 'version'> & Placing,
): Promise<[Version, ...Version[]]> {
  const sat = await listSatVersions(db, paper.id);
  const read = async (version: number): Promise<Version> => {
    const of = { paperId: paper.id, version };
    const isLatest = version === paper.version;
    return {
      ...of,
      text: await readPaperText(db, of),
      attempts: sat.find((each) => each.version === version)?.attempts ?? 0,
      lines: (await selectQuestions(db, of).select('line').execute()).map(({ line }) => line),
      isLatest,
      placing: paperPlacing.parse(paper),
      url: `/desk/papers/${paper.id}${isLatest ? '' : `/versions/${version}`}`,
    };
  };
  const earlier = sat.map(({ version }) => version).filter((version) => version !== paper.version);
  return [await read(paper.version), ...(await Promise.all(earlier.reverse().map(read)))];
}

export interface AskedVersion {
  paper: Row<'papers'>;
  shown: Version;
  versions: Version[];
}

/** The version in a page's address, or else the latest. */
export async function readAskedVersion(db: Db, { id = '', version }: Asked['params']): Promise<AskedVersion> {
  const paper = await findById(db, 'papers', id);
  const versions = await readVersions(db, paper);
  const shown = versions.find((each) => each.version === Number(version ?? paper.version));
  if (!shown) throw notFound('such version of this paper');
  return { paper, shown, versions };
}

/** The sat versions that a new key for this question of `from` reaches. */
export const reachedBy = (from: Version, slot: number, versions: readonly Version[]): Version[] =>
  versions.filter(({ attempts, lines }) => attempts > 0 && lines[slot] === from.lines[slot]);

export const attemptsAt = (versions: readonly Version[]): string =>
  counted(
    versions.reduce((total, { attempts }) => total + attempts, 0),
    'attempt',
  );
