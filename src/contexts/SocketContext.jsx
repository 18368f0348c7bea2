import { createContext, useContext, useState } from 'react';

import { useSocketLifecycle } from '../hooks/useSocketLifecycle';
import { createSocket } from '../services/socket';
import { useAuth } from './AuthContext';

const SocketContext = createContext(null);

/** Owns the signed-in user's one socket. */
export function SocketProvider({ children }) {
  const { login, clearLogin } = useAuth();
  const [socket] = useState(() => createSocket(login.token));
  useSocketLifecycle(socket, clearLogin);
  return <SocketContext value={socket}>{children}</SocketContext>;
}

export function useSocket() {
  return useContext(SocketContext);
}
