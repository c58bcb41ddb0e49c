const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Keeps a WebSocket open to `url`, reconnecting with backoff. Returns the function that closes it. */
export function connectToPackUpdates(
  url: string,
  getToken: () => Promise<string>,
  listener: () => void,
): () => void {
  let socket: WebSocket | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function scheduleRetry(): void {
    if (isClosed) return;
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    // Jitter spreads out the clients of a restarted server.
    retryTimer = setTimeout(startConnection, delayMs * (0.5 + Math.random() / 2));
  }

  function openSocket(token: string): void {
    if (isClosed) return;
    socket = new WebSocket(url, ['bearer', token]);
    socket.onopen = () => {
      // A pack may have been published while the socket was down.
      if (failureCount > 0) listener();
      failureCount = 0;
    };
    socket.onmessage = () => listener();
    socket.onclose = scheduleRetry;
  }

  function startConnection(): void {
    getToken().then(openSocket).catch(scheduleRetry);
  }

  startConnection();
  return () => {
    isClosed = true;
    clearTimeout(retryTimer);
    socket?.close();
  };
}
