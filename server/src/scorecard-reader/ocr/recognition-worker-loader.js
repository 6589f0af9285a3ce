// On Node 20, `--import tsx` does not reach worker threads.
import { register } from 'tsx/esm/api';

register();
await import('./recognition-worker.ts');
