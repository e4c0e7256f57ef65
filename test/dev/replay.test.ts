import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {loadScenario} from '../../dev/replay/scenarioFile';
import {generateTrack, runFor} from '../domain/run/runFixtures';

const TRACK_HEADER = 'timestamp_ms,latitude,longitude,accuracy_m,speed_mps';
const STEADY_PLAN = {type: 'steady', targetPaceSec: 360, toleranceSec: 15};
let directory;

function writeFile(name, text) {
  const path = join(directory, name);
  writeFileSync(path, text);
  return path;
}

function writeScenario(name, fields = {}) {
  return writeFile(
    name,
    JSON.stringify({track: 'run.csv', plan: STEADY_PLAN, ...fields}),
  );
}

function runReplayCommand(...paths) {
  return spawnSync('npm', ['run', '--silent', 'replay', '--', ...paths], {
    encoding: 'utf8',
  });
}

beforeAll(() => {
  directory = mkdtempSync(join(tmpdir(), 'evenstride-replay-'));
  const points = generateTrack([runFor(42, 420)], {
    startTimestampMs: Date.UTC(2026, 0, 1),
  });
  const rows = points.map(
    point => `${point.timestampMs},${point.latitude},${point.longitude},,`,
  );
  writeFile('run.csv', [TRACK_HEADER, ...rows].join('\n'));
});

afterAll(() => rmSync(directory, {recursive: true}));

test('prints one JSON line per scenario and nothing else', () => {
  const actions = [
    {elapsedSec: 10, type: 'pause'},
    {elapsedSec: 31, type: 'resume'},
  ];
  const {stdout, status} = runReplayCommand(
    writeScenario('steady.json'),
    writeScenario('paused.json', {actions}),
  );
  expect(status).toBe(0);
  expect(
    stdout
      .trimEnd()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toEqual([
    {
      distanceM: 100,
      movingSec: 42,
      avgPaceSec: 420,
      offPaceCues: 1,
      splits: [{index: 1, distanceM: 100, sec: 42, paceSec: 420}],
      segmentResults: [],
      cues: [
        {elapsedSec: 0, kind: 'runStarted', text: 'Run started.'},
        {
          elapsedSec: 15,
          kind: 'speedUp',
          text: 'Speed up. 7 minutes per kilometer.',
        },
      ],
    },
    expect.objectContaining({distanceM: 50, movingSec: 21}),
  ]);
});

test('a malformed track exits non-zero and names the file and the cause', () => {
  const trackPath = writeFile('bad.csv', `${TRACK_HEADER}\n0,north,0,,`);
  const result = runReplayCommand(
    writeScenario('steady.json'),
    writeScenario('badTrack.json', {track: 'bad.csv'}),
  );
  expect(result).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(`${trackPath}: line 2: latitude`),
  });
});

test('omitted fields take the defaults of the app', () => {
  expect(loadScenario(writeScenario('steady.json')).workout).toMatchObject({
    unit: 'km',
    cueCooldownSec: 45,
    milestoneStep: 1,
    goalDistanceM: null,
  });
});

test('the plan is in the unit of the profile', () => {
  const profile = {unit: 'mi', milestoneStep: 0.5};
  expect(
    loadScenario(writeScenario('miles.json', {profile})).workout,
  ).toMatchObject({...profile, targetPaceSec: 360});
});

test.each([
  ['plan.targetPaceSec', {plan: {...STEADY_PLAN, targetPaceSec: 60}}],
  ['plan.segments', {plan: {...STEADY_PLAN, type: 'interval'}}],
  ['profile.unit', {profile: {unit: 'yd'}}],
  ['actions.0.type', {actions: [{elapsedSec: 1, type: 'jump'}]}],
])('rejects an invalid %s', (fieldPath, fields) => {
  const path = writeScenario('invalid.json', fields);
  expect(() => loadScenario(path)).toThrow(`${path}: ${fieldPath}: `);
});

test('rejects a scenario that is not JSON', () => {
  expect(() => loadScenario(writeFile('truncated.json', '{'))).toThrow(
    /truncated\.json: .*JSON/,
  );
});

test('rejects a missing track', () => {
  expect(() =>
    loadScenario(writeScenario('noTrack.json', {track: 'absent.csv'})),
  ).toThrow('absent.csv: ENOENT');
});
