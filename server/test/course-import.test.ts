import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { importCourses } from '../src/courses/import/import-courses';
import { createAccount } from './support/clients';
import { HOLE_HANDICAPS, importDirectory, PARS, searchCourses } from './support/courses';
import { setUpTestServer } from './support/test-server';

const SAMPLE_CSV = readFileSync('docs/examples/tees.csv', 'utf8');

const server = setUpTestServer();
let account, id;

beforeAll(async () => void (account = await createAccount(server, 'Alex')));
beforeEach(async () => {
  await server.db('courses').where('source', 'catalog').delete();
  id = randomUUID();
});

const importCsv = (content) => importCourses(server.db, Buffer.from(content));
const fetchCourse = async () => (await account.get(`/courses/${id}`)).body;

describe('the directory', () => {
  const olderRelease = {
    state: 'UT',
    city: 'Eastport',
    updated_at: '2026-01-01T00:00:00+00:00',
    pars: PARS.with(0, null),
  };
  const newerRelease = { state: 'VA', city: '', updated_at: '2026-02-01T00:00:00+00:00', pars: PARS.with(1, 0) };

  test.each([
    ['older first', [olderRelease, newerRelease]],
    ['newer first', [newerRelease, olderRelease]],
  ])('the newer release wins and the older fills its gaps, %s', async (_order, releases) => {
    for (const release of releases) await importDirectory(server, [{ id, ...release }]);
    expect(await fetchCourse()).toMatchObject({ region: 'VA', city: 'Eastport', knownCard: { pars: PARS }, tees: [] });
  });

  test.each([
    [36, 9],
    [72, 18],
  ])('a front nine with a total par of %i is a course of %i holes', async (par, expectedHoleCount) => {
    await importDirectory(server, [{ id, par, pars: PARS.slice(0, 9), holeHandicaps: HOLE_HANDICAPS.slice(0, 9) }]);
    expect((await fetchCourse()).knownCard.pars).toHaveLength(expectedHoleCount);
  });

  test('the report counts complete, partial and rejected rows, with reasons', async () => {
    expect(await importDirectory(server, [{ pars: PARS.with(0, 6) }, { pars: PARS.with(0, 0) }, { name: '' }])).toEqual(
      {
        completeCount: 1,
        partialCount: 1,
        rowCountsByGap: { 'missing pars': 1 },
        rejections: [{ lineNumber: 4, reason: 'course is "". Enter the course’s name.' }],
      },
    );
  });
});

describe('a tee CSV', () => {
  const expectedTees = [
    { name: 'Blue', rating: 72.3, slope: 130, pars: PARS, holeHandicaps: HOLE_HANDICAPS },
    { name: 'White', rating: 70.4, slope: 124 },
  ];

  test.each([
    ['as documented', SAMPLE_CSV],
    ['with a byte order mark and CRLF', `\uFEFF${SAMPLE_CSV.replaceAll('\n', '\r\n')}`],
    ['with semicolons and decimal commas', SAMPLE_CSV.replaceAll(',', ';').replaceAll('.', ',')],
    [
      'as UTF-16 with tabs',
      Buffer.from(`\uFEFF${SAMPLE_CSV.replaceAll(',', '\t').replaceAll('\n', '\r\n')}`, 'utf16le'),
    ],
    ['with a title and empty rows', `Our courses\n\n${SAMPLE_CSV.replaceAll('\n', '\n,,,\n')}`],
    [
      'with other headings',
      SAMPLE_CSV.replace('course', 'Course Name').replaceAll('hcp', 'SI ').replaceAll(',par', ', Par '),
    ],
  ])('imports %s', async (_variant, content) => {
    expect(await importCsv(content)).toMatchObject({ completeCount: 3, rejections: [] });
    expect(await searchCourses(account, 'canada')).toMatchObject([
      { name: 'Cañada Links (sample)', tees: expectedTees },
    ]);
  });

  test('a row with nine holes is a playable tee', async () => {
    await importCsv(SAMPLE_CSV);
    expect((await searchCourses(account, 'kettle'))[0].tees[0].pars).toEqual([4, 3, 5, 4, 4, 3, 4, 5, 4]);
  });

  test('a second import updates a tee and never blanks a value', async () => {
    await importCsv(SAMPLE_CSV);
    await importCsv('course,city,state,tee,rating,slope\nCañada Links (sample),Eastport,NY,Blue,,131');
    expect((await searchCourses(account, 'canada'))[0].tees).toMatchObject(
      expectedTees.with(0, { ...expectedTees[0], slope: 131 }),
    );
  });

  test('a tee without a slope is kept as unfinished', async () => {
    await importCsv(SAMPLE_CSV.replace('33.6,110', '33.6,'));
    expect(await searchCourses(account, 'kettle')).toMatchObject([
      { tees: [], unfinishedTees: [{ rating: 33.6, slope: null }] },
    ]);
  });

  test.each([
    ['72.3,130', '72.3,300', 'slope is "300". A slope is a whole number from 55 to 155.'],
    ['72.3,130', 'high,130', 'rating is "high". Expected a number.'],
    ['72.3,130', '36.1,130', 'That rating is too far from par. Check that it is for the same number of holes.'],
    ['7,3,15', '3,3,15', 'Holes 1, 2 repeat a hole handicap.'],
    ['Cañada Links', 'Links, The', 'The row has more cells than the header. Quote any value that holds a comma.'],
  ])('replacing %s with %s rejects that row only', async (original, replacement, reason) => {
    const report = await importCsv(SAMPLE_CSV.replace(original, replacement));
    expect(report).toMatchObject({ completeCount: 2, rejections: [{ lineNumber: 2, reason }] });
  });

  test('a second row for the same tee is rejected', async () => {
    const { rejections } = await importCsv(SAMPLE_CSV.replace('White', 'blue'));
    expect(rejections).toEqual([{ lineNumber: 3, reason: 'Line 2 has the same tee.' }]);
  });

  test('text in a legacy encoding is rejected with the fix', async () => {
    const { rejections } = await importCsv(Buffer.from(SAMPLE_CSV, 'latin1'));
    expect(rejections[0].reason).toContain('Save the file as "CSV UTF-8"');
  });

  test('a file without a header is refused', async () => {
    await expect(importCsv('a,b\n1,2')).rejects.toThrow('No header');
  });
});

describe('the command', () => {
  function runCommand(source) {
    const env = { ...process.env, DATABASE_URL: server.services.settings.DATABASE_URL };
    return promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/src/courses/import-command.ts', source], {
      env,
    });
  }

  test('imports a compressed file from a URL', async () => {
    const fileServer = createServer((_request, response) => response.end(gzipSync(SAMPLE_CSV))).listen(0, '127.0.0.1');
    await once(fileServer, 'listening');
    const { stdout } = await runCommand(`http://127.0.0.1:${fileServer.address().port}/tees.csv.gz`).finally(() =>
      fileServer.close(),
    );
    expect(stdout).toBe('3 complete, 0 partial, 0 rejected\n');
  });

  test('exits with status 1 for a missing file', async () => {
    await expect(runCommand('missing.csv')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Cannot import missing.csv'),
    });
  });
});
