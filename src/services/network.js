import NetInfo from '@react-native-community/netinfo';

/** Calls `onChange(isOnline)` now and on each change. Returns the function that stops it. */
export function watchNetwork(onChange) {
  // Left on, NetInfo's probe would call an outside address every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
