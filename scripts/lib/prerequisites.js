import { execa } from 'execa';
import { isPortFree } from './ports.js';

/** An error whose one-line message tells the developer what to do. It prints without a stack. */
export class PrerequisiteError extends Error {}

export async function assertProgramRuns(program, versionFlag, advice) {
  const { failed } = await execa(program, [versionFlag], { reject: false });
  if (failed) throw new PrerequisiteError(`Cannot run "${program}". ${advice}`);
}

export async function assertPortsFree(ports) {
  for (const port of Object.values(ports)) {
    if (await isPortFree(port)) continue;
    throw new PrerequisiteError(
      `Port ${port} is busy. Stop the program that uses it, or set SHIFTMARK_BASE_PORT to move all ports.`,
    );
  }
}
