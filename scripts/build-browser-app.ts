/** Exports the browser entry named on the command line (`browser` or `dev`) to its dist directory. */
import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { copyPublicFilesToDevEntry, runExpo } from './expo-cli';

const COMPRESSIBLE_FILE = /\.(js|html|css|json|svg|ttf|wasm)$/;
/** The dev entry is exported only for tests, where build time matters more than size. */
const BROTLI_QUALITY_BY_ENTRY: Record<string, number> = { browser: 11, dev: 1 };

const entryName = process.argv[2] ?? 'browser';
const projectDirectory = path.resolve('app', entryName);
const outputDirectory = path.join(projectDirectory, 'dist');

async function listOutputFiles(): Promise<string[]> {
  const entries = await readdir(outputDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
}

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  const params = {
    [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY_BY_ENTRY[entryName] ?? constants.BROTLI_MAX_QUALITY,
  };
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content));
}

if (entryName === 'dev') copyPublicFilesToDevEntry();
runExpo(projectDirectory, ['export', '--platform', 'web']);

// SQLite's worker requests its WebAssembly file from the directory of its own script.
const wasmPath = createRequire(import.meta.url).resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
await copyFile(wasmPath, path.join(outputDirectory, '_expo/static/js/web/sqlite3.wasm'));

const filePaths = await listOutputFiles();
const urlPaths = filePaths.map((filePath) => `/${path.relative(outputDirectory, filePath).replaceAll(path.sep, '/')}`);
const offlinePaths = urlPaths.filter((urlPath) => !urlPath.startsWith('/assets/') || urlPath.includes('/barlow'));
await writeFile(path.join(outputDirectory, 'app-files.json'), JSON.stringify(offlinePaths));
await Promise.all(filePaths.filter((filePath) => COMPRESSIBLE_FILE.test(filePath)).map(compressFile));
