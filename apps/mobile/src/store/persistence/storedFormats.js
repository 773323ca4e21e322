/**
 * The numbered migrations of each stored key. Entry `n` converts data of version `n - 1` to version
 * `n`, so the first entry is 2, and a key's current version is 1 plus its number of migrations.
 */
export const MIGRATIONS_BY_KEY = {
  settings: {},
  progress: {},
  coach: {},
  entitlement: {},
};

export const STORED_KEYS = Object.keys(MIGRATIONS_BY_KEY);

function getCurrentVersion(migrations) {
  return Object.keys(migrations).length + 1;
}

function getType(value) {
  return Object.prototype.toString.call(value);
}

function hasShapeOf(data, defaults) {
  return (
    getType(data) === getType(defaults) &&
    Object.entries(defaults).every(
      ([field, defaultValue]) =>
        defaultValue === null || !(field in data) || getType(data[field]) === getType(defaultValue),
    )
  );
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns the stored text for `data`. */
export function serializeRecord(data, migrations) {
  return JSON.stringify({ version: getCurrentVersion(migrations), data });
}

/**
 * Parses and migrates stored `text`. Fields that it lacks come from `defaults`.
 * @returns {{ outcome: 'valid', data: object } | { outcome: 'corrupt' | 'newerVersion' }}
 */
export function parseRecord(text, { migrations, defaults }) {
  const record = parseJson(text);
  if (!Number.isInteger(record?.version) || record.version < 1) return { outcome: 'corrupt' };
  const currentVersion = getCurrentVersion(migrations);
  if (record.version > currentVersion) return { outcome: 'newerVersion' };

  let { data } = record;
  for (let version = record.version + 1; version <= currentVersion; version += 1) {
    data = migrations[version](data);
  }
  return hasShapeOf(data, defaults)
    ? { outcome: 'valid', data: { ...defaults, ...data } }
    : { outcome: 'corrupt' };
}
