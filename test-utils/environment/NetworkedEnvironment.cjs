const { Agent } = require('node:http');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const NodeXMLHttpRequest = require('xhr2');

NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

function assertLoopback(url) {
  const { hostname } = new URL(url);
  if (hostname !== '127.0.0.1') throw new Error(`Tests may reach only 127.0.0.1, not ${hostname}.`);
}

class LoopbackXMLHttpRequest extends NodeXMLHttpRequest {
  open(method, url, ...rest) {
    assertLoopback(url);
    return super.open(method, url, ...rest);
  }

  send(body) {
    return super.send(body || null);
  }
}

async function fetchLoopback(url, options) {
  assertLoopback(url);
  return fetch(url, options);
}

/** React Native's Jest environment, with network globals that reach the emulators. */
module.exports = class NetworkedEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.requireInNode = require;
    this.global.loopbackNetwork = {
      fetch: fetchLoopback,
      Headers,
      Request,
      Response,
      AbortController,
      XMLHttpRequest: LoopbackXMLHttpRequest,
    };
  }
};
