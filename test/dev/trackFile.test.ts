import {parseTrackCsv} from '../../dev/simulation/trackFile';

const HEADER = 'timestamp_ms,latitude,longitude,accuracy_m,speed_mps';
const ROW = '1000,51.5,-0.16,3.5,2.8';
const POINT = {
  timestampMs: 1000,
  latitude: 51.5,
  longitude: -0.16,
  accuracyM: 3.5,
  speedMps: 2.8,
};

it('converts a row to a point', () => {
  expect(parseTrackCsv(`${HEADER}\n${ROW}`)).toEqual([POINT]);
});

it('accepts a BOM, CRLF and blank lines', () => {
  const text = `\uFEFF${HEADER}\r\n\r\n${ROW}\r\n  \r\n${ROW}\r\n`;
  expect(parseTrackCsv(text)).toEqual([POINT, POINT]);
});

it('reads an empty accuracy as 5 m', () => {
  expect(parseTrackCsv(`${HEADER}\n1000,1,2,,3`)[0].accuracyM).toBe(5);
});

it.each([
  ['', null],
  ['-1', null],
  ['0', 0],
])('reads speed "%s" as %s', (cell, expected) => {
  expect(parseTrackCsv(`${HEADER}\n1000,1,2,5,${cell}`)[0].speedMps).toBe(
    expected,
  );
});

it.each([
  ['1000,north,2,,', 'latitude must be a number, got "north"'],
  ['1000,91,2,,', 'latitude must be between -90 and 90, got "91"'],
  [',1,2,,', 'timestamp_ms must not be empty'],
  ['1000,1,2,Infinity,', 'accuracy_m must be a number'],
  ['1000,1,2', 'expected 5 values, got 3'],
  ['1000,"1,2,,', 'Quoted field unterminated'],
])('names the line and the cause for the row %s', (row, cause) => {
  expect(() => parseTrackCsv(`${HEADER}\n${ROW}\n\n${row}`)).toThrow(
    `line 4: ${cause}`,
  );
});

it.each([
  ['the file is empty', ''],
  ['no points follow the header', HEADER],
  [
    'the header is missing accuracy_m, speed_mps',
    'timestamp_ms,latitude,longitude',
  ],
])('reports that %s', (cause, text) => {
  expect(() => parseTrackCsv(text)).toThrow(`line 1: ${cause}`);
});
