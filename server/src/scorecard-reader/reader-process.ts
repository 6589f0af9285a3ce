/** The entry point of the child process of `readScorecard`. It writes the reading to stdout as JSON. */
import { requireDefined } from '@golf/core';
import sharp from 'sharp';
import { readPhoto } from './read-photo';

sharp.concurrency(1);
process.stdout.write(JSON.stringify(await readPhoto(requireDefined(process.argv[2], 'the image path'))));
