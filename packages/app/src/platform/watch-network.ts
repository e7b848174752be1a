import NetInfo from "@react-native-community/netinfo";

export function watchNetwork(serverUrl: string, listener: (isOnline: boolean) => void): () => void {
  // By default netinfo polls a third party. The sync client measures reachability by its own calls.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
