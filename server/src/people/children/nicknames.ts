import type { ChildBody } from '@tracker/core/contract/course';
import { generateNickname, holdsName, nicknameKey } from '@tracker/core/rules/nickname';
import { selectInChunks } from '../../platform/db/chunks';
import type { Db } from '../../platform/db/tables';
import { conflict, invalid, type Refusal } from '../../platform/http/refusal';

export interface Naming extends Pick<ChildBody, 'firstName' | 'nickname'> {
  id: string;
  storedNickname: string | undefined;
  /** Past classes too, since the child stays on their past boards. */
  classIds: string[];
}

/** One made only of invisible characters would be a blank row, so it counts as none. */
const givenNickname = ({ nickname }: Naming): string | undefined =>
  nickname && nicknameKey(nickname) ? nickname : undefined;

async function loadTaken(db: Db, children: readonly Naming[]): Promise<Set<string>> {
  const renamed = new Set(children.map(({ id }) => id));
  const classmates = await selectInChunks(
    children.flatMap(({ classIds }) => classIds),
    (classIds) =>
      db
        .selectFrom('memberships')
        .innerJoin('children', 'children.id', 'memberships.childId')
        .select(['id', 'classId', 'nickname'])
        .where('classId', 'in', classIds)
        .execute(),
  );
  return new Set(
    classmates
      .filter(({ id }) => !renamed.has(id))
      .map(({ classId, nickname }) => `${classId} ${nicknameKey(nickname)}`),
  );
}

/**
 * Each child's nickname, or why the one given is refused. With none given the stored one stays, unless it
 * now clashes or holds the child's name; then, as for a new child, one is generated.
 */
export async function chooseNicknames(db: Db, children: readonly Naming[]): Promise<(string | Refusal)[]> {
  const taken = await loadTaken(db, children);
  const placesOf = (child: Naming, nickname: string): string[] =>
    child.classIds.map((classId) => `${classId} ${nicknameKey(nickname)}`);
  const clashes = (child: Naming, nickname: string): boolean =>
    placesOf(child, nickname).some((place) => taken.has(place));
  const isUsable = (child: Naming, nickname: string): boolean =>
    !clashes(child, nickname) && !holdsName(nickname, child.firstName);

  const chosen = new Map<Naming, string | Refusal>();
  const choose = (child: Naming, nickname: string): void => {
    for (const place of placesOf(child, nickname)) taken.add(place);
    chosen.set(child, nickname);
  };
  // Nicknames that stay are settled first, so that no row takes one from a later row.
  for (const child of children) {
    const stored = child.storedNickname;
    if (stored && (givenNickname(child) ?? stored) === stored && isUsable(child, stored)) choose(child, stored);
  }
  for (const child of children) {
    const given = givenNickname(child);
    if (chosen.has(child) || !given) continue;
    if (holdsName(given, child.firstName))
      chosen.set(child, invalid("must not hold the child's first name").about('nickname'));
    else if (clashes(child, given))
      chosen.set(child, conflict('nickname_taken', 'A classmate already has it').about('nickname'));
    else choose(child, given);
  }
  return children.map((child) => {
    const settled = chosen.get(child);
    if (settled) return settled;
    const generated = generateNickname((nickname) => isUsable(child, nickname), Math.random);
    choose(child, generated);
    return generated;
  });
}
