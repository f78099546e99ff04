import { runTestCleanups } from '../cleanups.js';

afterAll(runTestCleanups);
