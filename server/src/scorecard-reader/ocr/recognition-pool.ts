import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { requireDefined, sumNumbers } from '@golf/core';
import type { Raster } from '../imaging/raster';
import { findBest } from '../statistics';

/** A line of text is too small for ONNX Runtime to split well between threads, so each worker runs whole lines. */
const WORKER_COUNT = 2;

interface PendingLine {
  width: number;
  resolve: (output: Float32Array) => void;
}

/** An error in a worker has no listener, so it ends the process. */
async function startWorker(): Promise<{ worker: Worker; pendingLines: PendingLine[] }> {
  const worker = new Worker(new URL('recognition-worker-loader.js', import.meta.url));
  // The process aborts if it exits while a worker is still loading the model.
  await once(worker, 'message');
  const pendingLines: PendingLine[] = [];
  worker.on('message', (output: Float32Array) => {
    pendingLines.shift()?.resolve(output);
    if (pendingLines.length === 0) worker.unref();
  });
  worker.unref();
  return { worker, pendingLines };
}

const workers = await Promise.all(Array.from({ length: WORKER_COUNT }, startWorker));

/** Runs the recognition model on `line` in the least busy worker thread. */
export function runRecognitionModel(line: Raster): Promise<Float32Array> {
  const leastBusy = findBest(workers, ({ pendingLines }) => -sumNumbers(pendingLines.map(({ width }) => width)));
  const { worker, pendingLines } = requireDefined(leastBusy, 'a worker');
  worker.ref();
  worker.postMessage(line);
  return new Promise((resolve) => pendingLines.push({ width: line.width, resolve }));
}
