/** `npm run -s scorecard:read -- IMAGE` prints what the reader finds on a photo, as JSON. */
import { resolve } from 'node:path';
import { createLabels } from './labels';
import { readPhoto } from './read-photo';

async function printReading(imagePath: string): Promise<void> {
  // npm runs scripts in the package's root and keeps the caller's directory in INIT_CWD.
  const reading = await readPhoto(resolve(process.env.INIT_CWD ?? '', imagePath));
  console.log(JSON.stringify(reading && createLabels(reading)));
  if (!reading) throw new Error('No scorecard was found on the photo');
}

const [imagePath, ...extraArguments] = process.argv.slice(2);
if (imagePath === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run -s scorecard:read -- IMAGE');
  process.exitCode = 2;
} else {
  await printReading(imagePath).catch((error: Error) => {
    console.error(`${imagePath}: ${error.message}`);
    process.exitCode = 1;
  });
}
