/** Returns a message of the `import` namespace, which the app or the preview script translates. */
export function createImportMessage(path, params = {}) {
  return { key: `import:${path}`, params };
}

/** A file that cannot be imported at all. */
export class ImportFileError extends Error {
  constructor(name, params) {
    super(`The import file is refused: ${name} ${JSON.stringify(params ?? {})}`);
    this.details = createImportMessage(`fileErrors.${name}`, params);
  }
}
