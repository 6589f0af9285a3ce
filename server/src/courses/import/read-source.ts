import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

const DOWNLOAD_TIMEOUT_MS = 120_000;
const MAX_CONTENT_BYTES = 256 * 1024 * 1024;

async function downloadFile(url: string): Promise<Buffer> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`The download failed with status ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Reads a URL, or a path relative to `baseDirectory`. A name that ends in .gz is decompressed. */
export async function readSource(source: string, baseDirectory: string): Promise<Buffer> {
  const isUrl = /^https?:\/\//.test(source);
  const content = isUrl ? await downloadFile(source) : await readFile(path.resolve(baseDirectory, source));
  const fileName = isUrl ? new URL(source).pathname : source;
  return fileName.endsWith('.gz') ? gunzipSync(content, { maxOutputLength: MAX_CONTENT_BYTES }) : content;
}
