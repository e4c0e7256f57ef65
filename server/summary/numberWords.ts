const WORDS_BELOW_TWENTY = (
  'zero one two three four five six seven eight nine ten eleven twelve ' +
  'thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS_WORDS =
  'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const DIGIT_WORDS = WORDS_BELOW_TWENTY.slice(1, 10);

const TENS_PATTERN = new RegExp(
  `\\b(${TENS_WORDS.join('|')})(?:[ -](${DIGIT_WORDS.join('|')}))?\\b`,
  'g',
);
const BELOW_TWENTY_PATTERN = new RegExp(
  `\\b(?:${WORDS_BELOW_TWENTY.join('|')})\\b`,
  'g',
);

/** Rewrites "forty-five" as "45" and "half an hour" as "0.5 hour". */
export function replaceNumberWords(lowercaseText: string): string {
  return lowercaseText
    .replace(TENS_PATTERN, (_match, tens: string, digit: string = 'zero') =>
      String(
        20 + 10 * TENS_WORDS.indexOf(tens) + WORDS_BELOW_TWENTY.indexOf(digit),
      ),
    )
    .replace(BELOW_TWENTY_PATTERN, word =>
      String(WORDS_BELOW_TWENTY.indexOf(word)),
    )
    .replace(/\bhalf(?: an?)?[ -](?=(?:hour|minute)\b)/g, '0.5 ')
    .replace(/\ban? (?=(?:hour|minute)\b)/g, '1 ')
    .replace(/(?<=\d) and a half\b/g, '.5');
}
