import { HOUR } from '@tracker/core/rules/time';
import { openCollege, PASSWORD } from '@tracker/server/testing/college';
import { expect, it } from 'vitest';
import { openPage, signIn } from '../harness/browser';
import { fillIn, follow, heading, openDeskPage, press } from '../harness/desk';

it('invites a marker, whose feedback outlasts an expired sign-in and reaches the record', async () => {
  const college = await openCollege();
  await college.child('kid', { nickname: 'Blue Wren' });
  await college.writingPaper('essay');
  await college.write('wrote', { childId: 'kid', paperId: 'essay' }, 'A sample piece');
  const email = 'marker@example.com';
  const office = await openDeskPage(college);
  await follow(office, 'Staff');
  await follow(office, 'Invite someone');
  await fillIn(office, { Name: 'Sample Marker', 'E-mail': email });
  await office.getByLabel('Marker:').check();
  const { link } = await college.nextMail(email, () => press(office, 'Send invitation'));

  const marker = await openPage();
  await marker.goto(link);
  await fillIn(marker, { Password: PASSWORD, 'Type it again': PASSWORD });
  await press(marker, 'Save password');
  await follow(marker, 'Sign in');
  await signIn(marker, email);
  await press(marker, 'Mark the next');
  await heading(marker, 'Blue Wren: Paper essay');
  await fillIn(marker, { 'Mark out of 20': '14', Feedback: 'A clear opening.\nA rushed end.' });

  college.clock.advance(12 * HOUR);
  await press(marker, 'Save and open the next');
  await signIn(marker, email);
  expect(await marker.getByLabel('Feedback').inputValue()).toBe('A clear opening.\nA rushed end.');
  await press(marker, 'Save and open the next');
  await marker.getByText('The mark is saved.').waitFor();

  await follow(office, 'Record');
  await office.getByText('Use the course key').click();
  await fillIn(office, { 'Course key': college.course.token });
  await press(office, 'Sign in with the key');
  await office.getByRole('row', { name: /Sample Marker Marked writing/ }).waitFor();
});
