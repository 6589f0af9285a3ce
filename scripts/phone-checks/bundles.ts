import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Occurs only in the stand-ins under dev/ and test/. */
const STAND_IN_MARKER = 'pretendStore';
const NON_PHONE_SOURCE = /^\/(app\/(dev|test|browser)|server|core\/test)\//;

/** Calls of standard APIs that Node and browsers have and Hermes lacks. */
const MISSING_HERMES_API =
  /\.(toSorted|toWellFormed|isWellFormed|isSubsetOf|isSupersetOf|isDisjointFrom|symmetricDifference)\(|\b(Object\.groupBy|Map\.groupBy|Array\.fromAsync|Promise\.try|RegExp\.escape|Iterator\.from|Intl\.(ListFormat|PluralRules|RelativeTimeFormat|Segmenter|DisplayNames|DurationFormat|Locale|supportedValuesOf))\(/;
/** mobx's observable Set forwards the newer Set methods, which run only if the app calls them. */
const REVIEWED_SOURCE_PATHS = ['/node_modules/mobx/dist/mobx.esm.js'];
const COMMENT_LINE = /^\s*(\/\/|\/?\*).*$/gm;

interface BundledSource {
  sourcePath: string;
  content: string;
}

function readFiles(directory: string, extension: string): string[] {
  const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((name) =>
    name.endsWith(extension),
  );
  assert.ok(fileNames.length > 0, `${directory} holds no ${extension} file`);
  return fileNames.map((name) => readFileSync(path.join(directory, name), 'utf8'));
}

function listBundledSources(platform: string): BundledSource[] {
  return readFiles(`app/dist/_expo/static/js/${platform}`, '.hbc.map').flatMap((json) => {
    const { sources, sourcesContent } = JSON.parse(json) as { sources: string[]; sourcesContent: (string | null)[] };
    return sources.map((sourcePath, index) => ({ sourcePath, content: sourcesContent[index] ?? '' }));
  });
}

/** Reads the source maps, which cover libraries as well as the app's own code. */
export function checkPhoneBundle(platform: string): void {
  const sources = listBundledSources(platform);
  const listPaths = (isMatch: (source: BundledSource) => boolean): string[] =>
    sources.filter(isMatch).map((source) => source.sourcePath);
  assert.ok(
    sources.some(({ sourcePath, content }) => sourcePath === '/app/phone/index.ts' && content),
    `The ${platform} source map lacks the phone entry`,
  );
  assert.deepEqual(
    listPaths(({ sourcePath, content }) => NON_PHONE_SOURCE.test(sourcePath) || content.includes(STAND_IN_MARKER)),
    [],
  );
  assert.deepEqual(
    listPaths(({ content }) => MISSING_HERMES_API.test(content.replace(COMMENT_LINE, ''))),
    REVIEWED_SOURCE_PATHS,
  );
}

export function checkBrowserBundle(): void {
  assert.ok(
    readFiles('app/dev', '.ts').some((content) => content.includes(STAND_IN_MARKER)),
    `No stand-in holds ${STAND_IN_MARKER} any more`,
  );
  assert.ok(
    !readFiles('app/browser/dist', '.js').some((content) => content.includes(STAND_IN_MARKER)),
    'The browser bundle holds a stand-in',
  );
}
