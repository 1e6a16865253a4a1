import type { ChangeListener } from './types';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Returns the function that closes the socket. */
export function openChangeSocket(
  baseUrl: string,
  token: string,
  listener: ChangeListener,
): () => void {
  const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/events`);
  // The token stays out of the URL, which proxies log.
  socket.onopen = () => socket.send(JSON.stringify({ token }));
  // Both of the server's messages, `ready` and `changed`, trigger a pull.
  socket.onmessage = () => listener.onChange();
  // A `close` event follows every error.
  socket.onerror = () => undefined;
  socket.onclose = (event) => {
    // A rejected token is not retried; the pull's 401 has the reason that the session ended.
    if (event.code === UNAUTHORIZED_CLOSE_CODE) listener.onChange();
    else listener.onClose();
  };

  return () => {
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
