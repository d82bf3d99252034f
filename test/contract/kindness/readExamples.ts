import { readFileSync } from 'node:fs';

/** Reads a model-labelled file of this directory. Its columns are label, kind and text. */
export function readExamples(fileName, label, kind = undefined) {
  return readFileSync(new URL(fileName, import.meta.url), 'utf8')
    .trimEnd()
    .split('\n')
    .map((line) => line.split('\t'))
    .filter((columns) => columns[0] === label && (!kind || columns[1] === kind))
    .map((columns) => columns[2]);
}
