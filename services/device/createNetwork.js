import NetInfo from '@react-native-community/netinfo';

/** Reports the link state, which is a reason to retry and no proof that the server is reachable. */
export function createNetwork() {
  // The reachability probe calls a public host, which a working plant network may block.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
