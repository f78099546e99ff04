import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

/** Returns the bytes of a file in `__tests__/fixtures/`. Jest runs in the repository root. */
export function readFixture(fileName) {
  return readFileSync(resolve('__tests__/fixtures', fileName));
}

export function createCsv(...lines) {
  return Buffer.from(lines.join('\n'));
}

/** Returns a file of `rowCount` job cards, four to a work order, for the machine CNC-04. */
export function createJobCardCsv(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const order = Math.floor(index / 4);
    const step = ((index % 4) + 1) * 10;
    return `WO-${order},Part ${order},Operation ${step},${step},CNC-04,${100 + order},18/01/2027`;
  });
  return createCsv('Work order,Product,Operation,Step,Machine,Quantity,Due date', rows.join('\n'));
}
