export interface DocumentFormat {
  name: string;
  /** `migrations[0]` turns version 1 into version 2, and so on. Only ever append to it. */
  migrations: ((data: unknown) => unknown)[];
}

function getCurrentVersion(format: DocumentFormat): number {
  return format.migrations.length + 1;
}

export function serializeDocument(format: DocumentFormat, data: unknown): string {
  return JSON.stringify({ version: getCurrentVersion(format), data });
}

/** The data in the current version. Throws for damaged JSON and for a version from a later release. */
export function parseDocument(format: DocumentFormat, json: string): unknown {
  const { version, data } = JSON.parse(json) as { version: number; data: unknown };
  const isKnownVersion = version >= 1 && version <= getCurrentVersion(format);
  if (!isKnownVersion) throw new Error(`Document ${format.name} has unknown version ${version}.`);
  return format.migrations.slice(version - 1).reduce((oldData, migrate) => migrate(oldData), data);
}
