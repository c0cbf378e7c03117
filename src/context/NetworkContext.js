import { createContext, use, useEffect, useState } from 'react';
import { watchNetwork } from '../services/network';

const NetworkContext = createContext(true);

export function NetworkProvider({ watch = watchNetwork, children }) {
  const [isOnline, setOnline] = useState(true);
  useEffect(() => watch(setOnline), [watch]);
  return <NetworkContext value={isOnline}>{children}</NetworkContext>;
}

export const useIsOnline = () => use(NetworkContext);
