import { Lunar } from 'lunar-javascript';

import { writeTable } from './write-table.mjs';

const FIRST_YEAR = 1900;
const LAST_YEAR = 2100;

writeTable(
  'chineseNewYears',
  Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, (_, index) =>
    Lunar.fromYmd(FIRST_YEAR + index, 1, 1)
      .getSolar()
      .toYmd(),
  ),
);
