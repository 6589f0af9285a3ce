import { createRequest } from '../access/requests';

const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const NESTING_DEPTH = 20_000;

const BAD_STRINGS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\u202eevil', '\u200b', 'a\r\nBcc: b@example.com'],
  ...[
    '⛳🏌️‍♀️',
    '😀'.repeat(20),
    'İß\ufdfa',
    '\ufdfa'.repeat(40),
    '\ufdfa'.repeat(120),
    'e\u0301\u0301',
    'x'.repeat(5000),
  ],
  ...['<img src=x onerror=alert(1)>', '</script>', '=1+1', "'; drop table users; --", '%_\\', '? :name $1', 'a:*|(&!'],
  ...['__proto__', 'constructor', 'toString', '../../x', 'null', '-1', '1e999', '9'.repeat(40)],
  ...['0000-00-00', '2026-02-30', '1900-01-01', '2199-12-31', '24:60', '00000000-0000-0000-0000-000000000000'],
];
const BAD_NUMBERS = [
  0,
  1,
  -1,
  0.1,
  1.5,
  18,
  54,
  1000,
  5e-324,
  1e-7,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  2 ** 53,
  1e308,
  -1e308,
];
const OTHER_TYPES = [null, true, false, [], {}, [null], [[]], { length: 1e9 }, { toString: 1 }];

/** JSON that `JSON.stringify` cannot write, by the placeholder string that stands for it until serialization. */
const RAW_JSON = {
  '@infinity': '1e999',
  '@negativeZero': '-0',
  '@deepArray': '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  '@deepObject': `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
};
const EXTRA_KEYS = ['__proto__', 'constructor', 'id', 'ownerId', 'userId', 'role', '\0'];
const MALFORMED_URL_PARTS = [
  '%',
  '%zz',
  '%00',
  '%E0%A4%A',
  '%ED%A0%80',
  '%C0%AF',
  '..%2F..',
  '%F0%9F%98%80',
  '//',
  ';',
  '&text=a&text=b',
];
const BAD_HEADERS = [
  ...['', 'text/plain', 'application/json; charset=utf-16', 'multipart/form-data'].map((value) => ({
    'content-type': value,
  })),
  ...['', 'Bearer', 'Bearer a.b.c', 'Bearer eyJhbGciOiJub25lIn0.eyJqdGkiOiIxIn0.', 'Basic \xff'].map((value) => ({
    authorization: value,
  })),
  { 'content-encoding': 'gzip' },
];

export function findIds(value) {
  return [...new Set(JSON.stringify(value).match(ID_PATTERN))];
}

function serializeJson(value) {
  return JSON.stringify(value)?.replace(/"(@\w+)"/g, (text, placeholder) => RAW_JSON[placeholder] ?? text);
}

/** Creates the mutations of one seeded run. `knownIds` are real ids, to put where they do not belong. */
export function createMutator(random, knownIds) {
  /** Mostly keeps the type, so that the value passes the outer checks and reaches the rules behind them. */
  function createReplacement(value, requestIds) {
    if (random.getBoolean(0.3))
      return random.pickItem(random.pickItem([OTHER_TYPES, Object.keys(RAW_JSON), BAD_STRINGS, BAD_NUMBERS]));
    if (typeof value === 'number') return random.pickItem(BAD_NUMBERS);
    if (typeof value === 'boolean') return !value;
    const canHoldId = value === null || requestIds.includes(value);
    if (canHoldId && random.getBoolean(0.7))
      return random.pickItem(random.getBoolean() && value ? requestIds : knownIds);
    return random.pickItem(BAD_STRINGS);
  }

  function mutateStructure(value) {
    if (!Array.isArray(value))
      return {
        ...value,
        [random.pickItem(EXTRA_KEYS)]: random.pickItem([{ isPolluted: true }, random.pickItem(knownIds)]),
      };
    return random.pickItem([
      [],
      value.slice(1),
      [...value, ...value],
      random.shuffleItems(value),
      Array(600).fill(value[0]),
    ]);
  }

  /** Returns a copy of `value` with one node changed. */
  function mutateValue(value, requestIds = findIds(value ?? null)) {
    const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
    if (keys.length === 0 || random.getBoolean(0.04)) return createReplacement(value, requestIds);
    if (random.getBoolean(0.1)) return mutateStructure(value);
    const key = random.pickItem(keys);
    const child = random.getBoolean(0.04) ? undefined : mutateValue(value[key], requestIds);
    return Array.isArray(value) ? value.with(Number(key), child) : { ...value, [key]: child };
  }

  function corruptBytes(content) {
    const bytes = Buffer.from(content);
    const index = random.getInteger(0, bytes.length - 1);
    return random.getBoolean() ? bytes.subarray(0, index) : bytes.fill(random.getInteger(0, 255), index, index + 1);
  }

  function createUrlPart() {
    // The round trip through UTF-8 replaces lone surrogates, on which `encodeURIComponent` throws.
    const encodedString = encodeURIComponent(Buffer.from(random.pickItem(BAD_STRINGS)).toString());
    return random.pickItem([
      encodedString,
      encodedString,
      random.pickItem(MALFORMED_URL_PARTS),
      random.pickItem(knownIds),
    ]);
  }

  function mutateJson(value) {
    const mutatedValue = mutateValue(value);
    return serializeJson(random.getBoolean(0.2) ? mutateValue(mutatedValue) : mutatedValue);
  }

  function mutateRequest(route, input) {
    const { params, query, body } = input;
    const request = createRequest(route, input);
    if (body && random.getBoolean(0.85)) {
      const shouldCorruptBytes = Buffer.isBuffer(body) || random.getBoolean(0.05);
      return { ...request, body: shouldCorruptBytes ? corruptBytes(request.body) : mutateJson(body) };
    }
    if (params && random.getBoolean(0.8))
      return createRequest(route, {
        ...input,
        params: params.with(random.getInteger(0, params.length - 1), createUrlPart()),
      });
    if (random.getBoolean(query ? 0.9 : 0.3)) {
      const queryString = `?${random.pickItem(Object.keys(query ?? { text: '' }))}=${createUrlPart()}`;
      return { ...request, path: request.path.split('?')[0] + queryString };
    }
    return { ...request, headers: { ...request.headers, ...random.pickItem(BAD_HEADERS) } };
  }

  function mutateFrame(kind, key, token) {
    const message = { channel: `${kind}:${key}`, token };
    if (random.getBoolean(0.2)) return corruptBytes(JSON.stringify(message));
    if (random.getBoolean()) return mutateJson(message) ?? '';
    return JSON.stringify({
      token,
      channel: random.pickItem([`${kind}:${createUrlPart()}`, `${createUrlPart()}:${key}`]),
    });
  }

  return { mutateRequest, mutateFrame };
}
