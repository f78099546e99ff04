import { createServer } from 'node:net';

const DEFAULT_BASE_PORT = 8700;

// Each stack has its own block of ports, so tests and screenshots can run beside `npm run dev`.
const STACK_OFFSETS = { dev: 0, test: 20, screenshots: 40, benchmark: 60 };
const SERVICE_NAMES = [
  'metro',
  'auth',
  'firestore',
  'firestoreWebsocket',
  'functions',
  'inspector',
  'hub',
  'logging',
  'eventarc',
  'tasks',
];

export function getStackPorts(stackName) {
  const basePort = Number(process.env.SHIFTMARK_BASE_PORT ?? DEFAULT_BASE_PORT);
  const firstPort = basePort + STACK_OFFSETS[stackName];
  return Object.fromEntries(SERVICE_NAMES.map((name, index) => [name, firstPort + index]));
}

export function isPortFree(port) {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}
