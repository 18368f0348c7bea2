import { EventEmitter } from 'events';

let latestSocket;

/** Replaces socket.io's client. `emit` delivers a server event to the app's listeners. */
export function createFakeSocket() {
  latestSocket = Object.assign(new EventEmitter().setMaxListeners(0), {
    connected: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
    timeout: () => latestSocket,
    emitWithAck: jest.fn(async () => ({ data: null })),
  });
  return latestSocket;
}

export function getFakeSocket() {
  return latestSocket;
}
