import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { openCollege } from '../../testing/college';
import { rowsOf } from '../../testing/desk';

const HEADER = 'Student ID,First name,Year,Class,Nickname';
const CLEAN = `${HEADER}\n00042,Zoë,6,6A,Blue Wren\n7,René,4,6a,Red Fox\n`;
const CHILDREN = [
  { id: '00042', firstName: 'Zoë', nickname: 'Blue Wren', yearLevel: 6 },
  { id: '7', firstName: 'René', nickname: 'Red Fox', yearLevel: 4 },
];

const upload = (college, file) => college.course.send('POST', '/course/roster', file, { 'content-type': 'text/csv' });
const classesOf = async (college, childId) =>
  (await rowsOf(college, 'memberships'))
    .filter((spell) => spell.childId === childId && spell.leftAt === null)
    .map(({ classId }) => classId)
    .sort();
const workbook = (...rows) => writeWorkbook([HEADER.split(','), ...rows]).toBuffer();

it('files as offices save them give the same children as a clean one', async () => {
  const college = await openCollege();
  const files = {
    clean: CLEAN,
    'byte-order mark': `\uFEFF${CLEAN}`,
    'Windows text': iconv.encode(CLEAN.replaceAll('\n', '\r\n'), 'windows-1252'),
    'Windows text with no accent until late': iconv.encode(`${'Title '.repeat(9_000)}\n${CLEAN}`, 'windows-1252'),
    'UTF-16 with tabs': iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf16'),
    'semicolons under a title with commas': `Roster, term 1, sample\n\n${CLEAN.replaceAll(',', ';')}`,
    'blank rows, spaces and a repeated header': `${CLEAN.replaceAll(',', ' , ').replace('Wren\n', `Wren\n,,,,\n\n${HEADER}\n`)}`,
    'decomposed accents': CLEAN.normalize('NFD'),
    'other order, case and words':
      'CLASS,Surname,year level,NICKNAME,Given Name,student_id\n6A,Sample,Year 6,Blue Wren,Zoë,="00042"\n6A,Sample,Yr4,Red Fox,René,7',
    'workbook with a number shown as 00042': await workbook(
      [{ value: 42, format: '00000' }, 'Zoë', 6, '6A', 'Blue Wren'],
      [],
      [7, 'René', 'Year 4', '6A', 'Red Fox'],
    ),
  };
  for (const [name, file] of Object.entries(files)) {
    expect((await upload(college, file)).body, name).toEqual({ children: CHILDREN });
  }
  expect(await rowsOf(college, 'memberships')).toHaveLength(2);
});

it('an upload updates by student ID, keeps a generated nickname and stores no other column', async () => {
  const college = await openCollege();
  const file = (name) => `Student ID,First name,Surname,Year,Class\n001,${name},Zzsurname,6,6A`;
  const [first] = (await upload(college, file('Sam'))).body.children;
  const [second] = (await upload(college, file('Samuel'))).body.children;
  expect(second).toEqual({ ...first, firstName: 'Samuel' });
  const stored = await rowsOf(college, 'children');
  expect(stored).toMatchObject([{ ...second, track: 'selective' }]);
  expect(JSON.stringify(stored)).not.toContain('Zzsurname');
});

it('a row moves a child within its course, two rows give two classes, and other courses stay', async () => {
  const college = await openCollege();
  await college.course.put('/course/courses/writing', { name: 'Writing', track: 'selective' });
  await college.course.put('/course/classes/w1', { name: 'W1', courseId: 'writing' });
  await college.course.put('/course/classes/6b', { name: '6B', courseId: 'selective' });
  await college.child('unlisted');
  const twice = await upload(college, `${HEADER}\n1,Sample,6,6A,\n1,Sample,6,W1,Blue Wren`);
  expect(twice.body.children.map(({ nickname }) => nickname)).toEqual(['Blue Wren', 'Blue Wren']);
  expect(await classesOf(college, '1')).toEqual(['6a', 'w1']);
  await upload(college, `${HEADER}\n1,Sample,6,6B,`);
  expect(await classesOf(college, '1')).toEqual(['6b', 'w1']);
  expect(await classesOf(college, 'unlisted')).toEqual(['6a']);
});

it('a bad file is refused whole, with each faulty row and its cause', async () => {
  const college = await openCollege();
  await college.course.put('/course/classes/sat-1', { name: 'Saturday', courseId: 'selective' });
  await college.course.put('/course/classes/sat-2', { name: 'saturday', courseId: 'selective' });
  await college.child('0099');
  const rows = [
    ['1,Sample,6,6A,', undefined],
    ['1,Other,6,6A,', 'also in row 3, with another first name'],
    ['1,Sample,6,6A,', 'also in row 3, with the same class'],
    ['a b,Sample,6,6A,', 'Student ID must be 1 to 64'],
    ['1.23E+11,Sample,6,6A,', 'shortened by Excel'],
    ['99,Sample,6,6A,', 'looks like 0099'],
    ['2,,6,6A,', 'First name must not be empty'],
    ['3,Th?o,6,6A,', 'in place of a letter'],
    ['4,Sample,7,6A,', 'Year must be from 3 to 6, not "7"'],
    ['5,Sample,6,6Z,', 'no class "6Z"'],
    ['6,Sample,6,Saturday,', 'more than one class is named "Saturday"'],
    ['7,Sample,6,6A,Super Sample', "must not hold the child's first name"],
    ['8,Sample,Zzsurname,6,6A,Wren', 'more cells than headings'],
    ['9,"Sample,6,6A,', 'quotation mark'],
  ];
  const reply = await upload(college, ['Title', HEADER, ...rows.map(([line]) => line)].join('\n'));
  expect(reply.status).toBe(400);
  expect(reply.body.error.message.split('\n').slice(1)).toEqual(
    rows.flatMap(([, cause], slot) => (cause ? [expect.stringMatching(`^Row ${slot + 3}: .*${cause}`)] : [])),
  );
  expect(reply.text).not.toContain('Zzsurname');
  expect(await rowsOf(college, 'children')).toHaveLength(1);
});

it('takes Years 3 to 6, of which 3 and 4 prepare for Opportunity Class', async () => {
  const college = await openCollege();
  await upload(college, `${HEADER}\n3,Sample,3rd,6A,\n4,Sample,Y4,6A,\n5,Sample,Year Five,6A,\n6,Sample,6.0,6A,`);
  const stored = (await rowsOf(college, 'children')).map(({ id, yearLevel, track }) => `${id} ${yearLevel} ${track}`);
  expect(stored.sort()).toEqual(['3 3 oc', '4 4 oc', '5 5 selective', '6 6 selective']);
});

it('refuses ids that look alike within one file, unless the names differ or both are enrolled', async () => {
  const college = await openCollege();
  for (const id of ['08', '8', '009']) await college.child(id);
  const file = (...children) => [HEADER, ...children.map((child) => `${child},6,6A,`)].join('\n');
  const refused = await upload(college, file('0031,Ash', '31,Ash', 'k2,Oak', 'K2,Oak', '9,Sample', '009,Sample'));
  expect(refused.body.error.message.split('\n').slice(1)).toEqual([
    expect.stringMatching(/^Row 3: .*31 looks like 0031 in row 2/),
    expect.stringMatching(/^Row 5: .*K2 looks like k2 in row 4/),
    expect.stringMatching(/^Row 6: .*9 looks like 009 in row 7/),
  ]);
  expect((await upload(college, file('0031,Ash', '31,Oak', '08,Sample', '8,Sample'))).status).toBe(200);
});

it('a file that cannot be a roster is refused with the reason', async () => {
  const college = await openCollege();
  const sheet = (name) => ({ sheet: name, data: [HEADER.split(','), [1, 'Sample', 6, '6A']] });
  const tooMany = Array.from({ length: 20_001 }, (_, slot) => `${slot},Sample,6,6A,`);
  const cases = [
    ['Student ID,Name,Year,Class\n1,Sample Child,6,6A', 400, 'Row 1 has no heading for First name'],
    [`${HEADER},Class\n1,Sample,6,6A,,6B`, 400, 'two columns for Class'],
    [HEADER, 400, 'no children under the headings'],
    ['\n', 400, 'No row has the headings'],
    [Buffer.from([0x89, 0x50, 0, 0, 1]), 400, 'not a spreadsheet'],
    [Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0]), 400, 'old .xls file'],
    [(await workbook([1, 'Sample', 6, '6A'])).subarray(0, 900), 400, 'damaged'],
    [
      await workbook([1, 'Sample', 6, { value: new Date(0), format: 'd-mmm' }]),
      400,
      'Row 2: Class was turned into a date',
    ],
    [await writeWorkbook([sheet('Old'), sheet('New')]).toBuffer(), 400, '"Old" and "New"'],
    [zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(21 * 2 ** 20) }), 413, 'holds too much'],
    [[HEADER, ...tooMany].join('\n'), 413, 'at most 20,000'],
  ];
  for (const [file, status, cause] of cases) {
    const reply = await upload(college, file);
    expect([reply.status, reply.body.error.message]).toEqual([status, expect.stringContaining(cause)]);
  }
  expect(await rowsOf(college, 'children')).toEqual([]);
});

it("refuses a plainly different name for a linked child's ID, unless the call lists that ID", async () => {
  const college = await openCollege();
  const file = (linked, other) => `${HEADER}\n1,${linked},6,6A,\n2,${other},6,6A,`;
  await upload(college, file('Sam', 'Ash'));
  const parent = await college.parent('parent@example.com', '1');
  const name = async () => (await parent.get('/children')).children[0].firstName;
  expect((await upload(college, file('Samuel', 'Oak'))).status).toBe(200);

  const { status, body } = await upload(college, file('Jack', 'Oak'));
  expect([status, body.error.code, await name()]).toEqual([409, 'child_renamed', 'Samuel']);
  expect(body.error.message).toContain('Student ID 1 is Samuel, who has a parent linked, but the file has Jack.');
  await college.course.post('/course/roster?rename=9,1', file('Jack', 'Oak'), { 'content-type': 'text/csv' });
  expect(await name()).toBe('Jack');
});
