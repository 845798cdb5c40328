import { openCollege } from './college';

export const KEY = 'A'.repeat(30);
/** Picks that score this many of the 30 marks. */
export const scoring = (marks) => 'A'.repeat(marks).padEnd(30, 'B');

/**
 * The class `6a` of `kid` ("Own Otter") and these classmates, each nicknamed as their id; an empty class `6b`;
 * and the 30-mark papers `one` and `two`.
 */
export async function openBoard(classmates = [], options?) {
  const college = await openCollege(options);
  await college.course.put('/course/classes/6b', { name: '6B', courseId: 'selective' });
  await college.child('kid', { nickname: 'Own Otter' });
  for (const id of classmates) await college.child(id, { nickname: id });
  await college.paper('one', KEY);
  await college.paper('two', KEY, { subject: 'reading' });
  let sittings = 0;
  const board = {
    college,
    parent: await college.parent('parent@example.com', 'kid'),
    /** Moves the clock, and signs the parent in again. */
    async goTo(instant) {
      college.clock.set(instant);
      board.parent = await college.signIn(board.parent.email);
    },
    /** A sitting submitted at `instant`, by default now. Returns the attempt's id. */
    async score(childId, paperId, marks, instant = college.clock()) {
      const id = `sitting-${(sittings += 1)}`;
      await college.sit(id, { childId, paperId }, scoring(marks), new Date(instant).getTime() - 300_000);
      return id;
    },
    ask: (query = '') => board.parent.send('GET', `/children/kid/leaderboard?${query}`),
    read: (query = '') => board.parent.get(`/children/kid/leaderboard?${query}`),
    /** Each row as "rank nickname score". */
    lines: async (query?) => (await board.read(query)).rows.map((row) => `${row.rank} ${row.nickname} ${row.score}`),
  };
  return board;
}
