import { parseArgs } from 'node:util';
import { z } from 'zod';
import { simulate } from './simulate';

const whole = z.coerce.number().int().positive();
const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { 'no-shrink': { type: 'boolean' } },
});
const { data } = z
  .object({ count: whole, seed: whole.default(1) })
  .safeParse({ count: positionals[0], seed: positionals[1] });
if (!data) {
  console.error('Usage: npm run soak -- HISTORIES [SEED] [--no-shrink]');
  process.exit(2);
}

let played = 0;
let steps = 0;
simulate({
  ...data,
  shrink: !values['no-shrink'],
  onHistory(history) {
    steps += history.steps.length;
    if (++played % 100 === 0) console.log(`${played} histories`);
  },
}).then(
  () =>
    console.log(
      `${played} histories of ${steps} steps in all, seed ${data.seed}: every promise held.`,
    ),
  (error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
