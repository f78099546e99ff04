// Preloaded into the Firebase CLI. Its Functions emulator names the function to run in an IPC
// message, and sends the request over HTTP. On a reused connection the request can overtake that
// message when the computer is busy, and the previous function then answers it.
import http from 'node:http';

http.globalAgent = new http.Agent({ keepAlive: false });
