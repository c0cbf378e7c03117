import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkListing } from '../../scripts/course/answers/index.js';

// Each row is [name, code, expected output, the expected cause].
const ROWS = [
  ['the right output', 'a = 2\nfor k in range(a):\n    print(k)', '0\n1\n', /^$/],
  ['fresh globals', 'print(a)', '2', /NameError/],
  ['another output', 'print(4 / 2)', '2', /prints "2.0", not "2"/],
  ['valid code that is not run', 'n = int(input())', undefined, /^$/],
  ['invalid code', 'for k in range(3)\n    print(k)', undefined, /not valid Python/],
  ['blanks', 'while ... :\n    n = n ... 1', undefined, /^$/],
  ['an endless loop', 'while True:\n    pass', '', /does not end/],
  ['a run after an endless loop', 'from math import sqrt\nprint(sqrt(4))', '2.0', /^$/],
];

for (const [name, code, output, cause] of ROWS) {
  test(name, async () => assert.match((await checkListing(code, output)).join(), cause));
}
