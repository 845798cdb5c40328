import { expect, it } from 'vitest';
import { readStaff } from '../../people/staff/staff-member';
import { openCollege } from '../../testing/college';
import { openDeskAs, openMarkerDesk, openTutorDesk } from '../../testing/desk';
import { findChild, findClass } from './staff-access';

it('finds a class for its own tutor, and a child only while they are in it', async () => {
  const college = await openCollege();
  await college.course.put('/course/classes/6b', { name: '6B', courseId: 'selective' });
  await college.child('mover');
  await college.child('mover', { classIds: ['6b'] });
  const { db } = college.server.services.store;
  const outcomes = async ({ staffId }) => {
    const staff = await readStaff(db, staffId);
    const found = [findClass(db, staff, '6b'), findChild(db, staff, 'mover')];
    return Promise.all(
      found.map((each) =>
        each.then(
          ({ id }) => id,
          ({ message }) => message,
        ),
      ),
    );
  };
  const hidden = ['There is no class "6b"', 'There is no child "mover"'];
  expect(await outcomes(await openDeskAs(college, 'office'))).toEqual(['6b', 'mover']);
  expect(await outcomes(await openTutorDesk(college, '6b'))).toEqual(['6b', 'mover']);
  expect(await outcomes(await openTutorDesk(college, '6a'))).toEqual(hidden);
  expect(await outcomes(await openMarkerDesk(college))).toEqual(hidden);
  expect((await (await openTutorDesk(college, '6a')).get('/desk/terms')).status).toBe(403);
});
