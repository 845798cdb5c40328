import { expect, it } from 'vitest';
import { openFamily } from '../../testing/college';
import { openDesk, openDeskAs, openMarkerDesk, rowsOf } from '../../testing/desk';

/** The page's rows, oldest first and without their times. */
const recordAt = async (desk, query = '') =>
  (await desk.get(`/desk/record${query}`)).text
    .split(/ Wed 10 Mar 2027, 4:00 pm /)
    .slice(1)
    .map((row) => row.replace(/&#39;/g, "'").trim())
    .reverse();

it('records each deed once under its doer, and keeps no name of anyone erased', async () => {
  const { college, parent } = await openFamily();
  await college.child('kid', { firstName: 'Wilhelmina' });
  await college.writingPaper('essay');
  await college.write('wrote', { childId: 'kid', paperId: 'essay' }, 'A piece');
  const [office, marker] = [await openDeskAs(college, 'office', [], 'Olive'), await openMarkerDesk(college, 'Ann')];
  const twice = (deed) => deed().then(deed);
  await twice(() => marker.submit('/desk/marking/wrote', { score1: '12', feedback1: 'Clear.' }));
  await twice(() => college.mark('wrote', 13));
  await twice(() => office.submit('/desk/papers/trial/questions/2', { correctKey: 'E', explanationMd: 'Why' }));
  await twice(() => college.paper('trial', 'BECA'));
  await (await openDesk(college)).submit(`/desk/children/kid/parents/${parent.parentId}`);
  await office.submit(`/desk/staff/${marker.staffId}/remove`);
  expect(await recordAt(office)).toEqual([
    'Ann Marked writing Paper essay, for Wilhelmina (kid)',
    'Course API Marked writing Paper essay, for Wilhelmina (kid)',
    'Olive Corrected a key Paper trial, question 2',
    'Course API Corrected a key Paper trial, questions 1, 4',
    'Course key Unlinked a parent parent@example.com, from Wilhelmina (kid)',
  ]);

  await parent.post('/deletion-requests');
  const [{ id }] = await rowsOf(college, 'deletionRequests');
  await twice(() => college.course.post(`/course/deletion-requests/${id}/complete`));
  await office.submit('/desk/children/kid/erase');
  await college.child('kid', { firstName: 'Successor' });
  expect((await recordAt(office)).slice(4)).toEqual([
    'Course key Unlinked a parent An account since erased, from a child since erased',
    "Course API Erased a parent's account No name is kept",
    'Olive Erased a child No name is kept',
  ]);
  expect(await recordAt(office, '?kind=erased_child')).toHaveLength(1);
  expect(JSON.stringify(await rowsOf(college, 'deeds'))).not.toMatch(/Wilhelmina|kid|parent@/);
});
