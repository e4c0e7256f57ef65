import {findUnsupportedTimes} from '../../server/summary/quotedTimes';

const FACTS =
  'Time: 1:02:03\nPace: 6:05 /km\nDifference: 25 sec/km\nWork: 1:30';

test.each([
  'You averaged 6:05/km.',
  'You averaged 06:05 min/km.',
  'You averaged 6:05 minutes per kilometre.',
  'You averaged 6\'05" per km.',
  'You averaged 6 minutes and 5 seconds per kilometer.',
  'You averaged six minutes five seconds.',
  'You averaged 6m05s.',
  'You finished in 1:02:03.',
  'You finished in 1 hour 2 minutes 3 seconds.',
  'You lost 25 seconds.',
  'You lost twenty-five seconds per km.',
  'You ran 90-second repeats.',
  'You ran for one and a half minutes.',
])('accepts a fact in any notation: %s', summary => {
  expect(findUnsupportedTimes(summary, FACTS)).toEqual([]);
});

test.each([
  'You ran 10.25 km, or 6 miles.',
  'All 8 segments of 400m had 2 splits and 3 hills.',
  'The second half was 80% in range.',
  'Split 2 was the best one.',
])('ignores numbers that are not times: %s', summary => {
  expect(findUnsupportedTimes(summary, '')).toEqual([]);
});

test.each([
  ['You averaged 6:04/km.', '6:04/km'],
  ['You averaged 16:05/km.', '16:05/km'],
  ['You averaged 6:05 per mile.', '6:05 per mile'],
  ['You averaged 1:30/km.', '1:30/km'],
  ['You averaged 6.05/km.', '6.05/km'],
  ['You averaged 6.5 min/km.', '6.5 min/km'],
  ["You averaged 5'30.", "5'30"],
  ['You finished in 2:03.', '2:03'],
  ['You finished in an hour.', '1 hour'],
  ['Jog for half an hour.', '0.5 hour'],
  ['Add a 10-minute warm-up.', '10-minute'],
  ['Add a 10\u2011minute warm-up.', '10-minute'],
  ['Start 10\u202fseconds slower.', '10 seconds'],
  ['Start Fifteen Seconds slower.', '15 seconds'],
  ['Aim for 5:55-6:05/km.', '5:55'],
])('reports a time outside the facts: %s', (summary, expected) => {
  expect(findUnsupportedTimes(summary, FACTS)).toEqual([expected]);
});
