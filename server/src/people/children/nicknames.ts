import type { ChildBody } from '@tracker/core/contract/course';
import { generateNickname, holdsName, nicknameKey, wordsForName, wordsInNickname } from '@tracker/core/rules/nickname';
import { selectInChunks } from '../../platform/db/chunks';
import type { Db, Row } from '../../platform/db/tables';
import { conflict, invalid, type Refusal } from '../../platform/http/refusal';
import { mapPaced } from '../../platform/paced';

export interface Naming extends Pick<ChildBody, 'firstName' | 'nickname'> {
  id: string;
  stored: Pick<Row<'children'>, 'nickname' | 'formerNickname'> | undefined;
  /** Past classes too, since the child stays on their past boards. */
  classIds: string[];
}

const inEachClass = (classIds: readonly string[], keys: readonly string[]): string[] =>
  classIds.flatMap((classId) => keys.map((key) => `${classId} ${key}`));

function addTo(places: Set<string>, classIds: readonly string[], keys: readonly string[]): void {
  for (const place of inEachClass(classIds, keys)) places.add(place);
}

/** The nicknames that are `taken` and the `realNames`, each under its class, as they will be once these are saved. */
async function loadClasses(db: Db, children: readonly Naming[]): Promise<Record<'taken' | 'realNames', Set<string>>> {
  const saved = new Set(children.map(({ id }) => id));
  const members = await selectInChunks(
    children.flatMap(({ classIds }) => classIds),
    (classIds) =>
      db
        .selectFrom('memberships')
        .innerJoin('children', 'children.id', 'memberships.childId')
        .select(['id', 'classId', 'firstName', 'nickname'])
        .where('classId', 'in', classIds)
        .execute(),
  );
  const others = members.filter(({ id }) => !saved.has(id)).map((each) => ({ ...each, classIds: [each.classId] }));
  const [taken, realNames] = [new Set<string>(), new Set<string>()];
  await mapPaced(others, ({ classIds, nickname }) => addTo(taken, classIds, [nicknameKey(nickname)]));
  await mapPaced([...others, ...children], ({ classIds, firstName }) =>
    addTo(realNames, classIds, wordsForName(firstName)),
  );
  return { taken, realNames };
}

/**
 * Each child's nickname, or why the one given is refused. With none given the stored one stays, unless it now clashes
 * or holds the child's name; then, as for a new child, one is generated. Only a changed nickname is held to classmates'
 * names, so that no sync starts to fail because somebody else has enrolled.
 */
export async function chooseNicknames(db: Db, children: readonly Naming[]): Promise<(string | Refusal)[]> {
  const { taken, realNames } = await loadClasses(db, children);
  const placesOf = (child: Naming, nickname: string): string[] => inEachClass(child.classIds, [nicknameKey(nickname)]);
  const clashes = (child: Naming, nickname: string): boolean =>
    placesOf(child, nickname).some((place) => taken.has(place));
  const mayStay = (child: Naming, nickname: string): boolean =>
    !clashes(child, nickname) && !holdsName(nickname, child.firstName);
  const namesClassmate = (child: Naming, nickname: string): boolean =>
    inEachClass(child.classIds, wordsInNickname(nickname)).some((word) => realNames.has(word));

  /** One made only of invisible characters would be a blank row, and one that an upgrade replaced is no change. */
  const givenNickname = (child: Naming): string | undefined => {
    const { nickname, stored, firstName } = child;
    if (!nickname || !nicknameKey(nickname)) return undefined;
    const isReplaced =
      nickname === stored?.formerNickname && (holdsName(nickname, firstName) || namesClassmate(child, nickname));
    return isReplaced ? undefined : nickname;
  };
  const refusalOf = (child: Naming, nickname: string): Refusal | undefined => {
    if (holdsName(nickname, child.firstName)) return invalid("must not hold the child's first name");
    if (clashes(child, nickname)) return conflict('nickname_taken', 'A classmate already has it');
    return namesClassmate(child, nickname) ? invalid("must not hold a classmate's first name") : undefined;
  };

  const chosen = new Map<Naming, string | Refusal>();
  const choose = (child: Naming, nickname: string): void => {
    addTo(taken, child.classIds, [nicknameKey(nickname)]);
    chosen.set(child, nickname);
  };
  // Nicknames that stay are settled first, so that no row takes one from a later row.
  await mapPaced(children, (child) => {
    const stored = child.stored?.nickname;
    if (stored && (givenNickname(child) ?? stored) === stored && mayStay(child, stored)) choose(child, stored);
  });
  await mapPaced(children, (child) => {
    const given = givenNickname(child);
    if (chosen.has(child) || !given) return;
    const refusal = refusalOf(child, given);
    if (refusal) chosen.set(child, refusal.about('nickname'));
    else choose(child, given);
  });
  return mapPaced(children, (child) => {
    const settled = chosen.get(child);
    if (settled) return settled;
    const isUsable = (nickname: string): boolean => mayStay(child, nickname) && !namesClassmate(child, nickname);
    const generated = generateNickname(isUsable, Math.random);
    choose(child, generated);
    return generated;
  });
}
