export type TokenKind =
  | 'number'
  | 'ordinal'
  | 'clock'
  | 'meridiem'
  | 'allDay'
  | 'weekday'
  | 'weekPart'
  | 'holiday'
  | 'month'
  | 'fixedDate'
  | 'easter'
  | 'week'
  | 'dayUnit'
  | 'monthUnit'
  | 'open'
  | 'closed'
  | 'except'
  | 'reason'
  | 'remark'
  | 'filler'
  | 'line'
  | 'end'
  | '-'
  | '+'
  | ','
  | ';'
  | ':'
  | '['
  | ']';

export const WEEK_PARTS = [
  [0, 1, 2, 3, 4, 5, 6],
  [0, 1, 2, 3, 4],
  [5, 6],
];

/** Keys are in lower case, without spaces, dots or apostrophes. */
export const VOCABULARY = new Map<string, [TokenKind, number]>();

function define(kind: TokenKind, words: string, value = 0) {
  for (const word of words.split(' ')) {
    VOCABULARY.set(word, [kind, value]);
  }
}

'monday tuesday wednesday thursday friday saturday sunday'
  .split(' ')
  .forEach((name, weekday) => {
    const short = `${name.slice(0, 2)} ${name.slice(0, 3)}`;
    define('weekday', `${name} ${name}s ${short}`, weekday);
  });
define('weekday', 'tues', 1);
define('weekday', 'weds', 2);
define('weekday', 'thur thurs', 3);
define('weekPart', 'daily everyday 7daysaweek', 0);
define('weekPart', 'weekday weekdays', 1);
define('weekPart', 'weekend weekends', 2);
define('holiday', 'ph holiday holidays');

'january february march april may june july august september october november december'
  .split(' ')
  .forEach((name, index) =>
    define('month', `${name} ${name.slice(0, 3)}`, index + 1),
  );
define('month', 'sept', 9);
define('fixedDate', 'newyearsday', 101);
define('fixedDate', 'christmaseve', 1224);
define('fixedDate', 'christmasday', 1225);
define('fixedDate', 'boxingday', 1226);
define('fixedDate', 'newyearseve', 1231);
define('easter', 'goodfriday', -2);
define('easter', 'easter eastersunday', 0);
define('easter', 'eastermonday', 1);
define('easter', 'ascensionday', 39);

'first second third fourth fifth'
  .split(' ')
  .forEach((name, index) => define('ordinal', name, index + 1));
define('ordinal', 'last', -1);
define('week', 'week weeks');
define('dayUnit', 'day days');
define('monthUnit', 'month');

define('clock', 'noon midday 12noon', 720);
define('clock', 'midnight 12midnight', 0);
define('meridiem', 'am', 0);
define('meridiem', 'pm', 720);
define('allDay', '24/7 24hours 24hoursaday 24hrs allday alwaysopen');

define('open', 'open opens');
define('closed', 'closed off');
define('except', 'except excluding exceptfor unless');
define(
  'filler',
  'a on the of in at during every each from lateopening latenight',
);
define('filler', 'public bank national opening hours hrs h oclock');
define('filler', 'temporarily allyear allyearround yearround');

define('-', '- ‐ ‒ – — ― − ~ 〜 to until till through thru');
define(',', ', & and / ( ) 、');
define(';', '; | · •');
for (const mark of ['+', ':', '[', ']'] as const) {
  define(mark, mark);
}
