import type { TokenStorage } from './token-storage';

export interface InstallTokenProvider {
  /** The stored token, or a newly registered one. Concurrent callers share one registration. */
  getToken(): Promise<string>;
  /** Replaces `rejectedToken`, unless another caller already has. */
  replaceToken(rejectedToken: string): Promise<string>;
}

interface InstallTokenProviderOptions {
  tokenStorage: TokenStorage;
  registerInstall: () => Promise<string>;
  /** Runs with a replacement token before any waiting request receives it. */
  onTokenReplaced: (token: string) => Promise<void>;
}

export function createInstallTokenProvider({
  tokenStorage,
  registerInstall,
  onTokenReplaced,
}: InstallTokenProviderOptions): InstallTokenProvider {
  let currentToken: string | null = null;
  let pendingToken: Promise<string> | null = null;

  async function createToken(): Promise<string> {
    const token = await registerInstall();
    // On a full device the token still serves until the app closes.
    await tokenStorage.writeToken(token).catch(() => undefined);
    return token;
  }

  function acquireToken(loadToken: () => Promise<string>): Promise<string> {
    currentToken = null;
    pendingToken ??= loadToken()
      .then((token) => (currentToken = token))
      .finally(() => (pendingToken = null));
    return pendingToken;
  }

  async function getToken(): Promise<string> {
    return (
      currentToken ?? acquireToken(async () => (await tokenStorage.readToken()) ?? createToken())
    );
  }

  function replaceToken(rejectedToken: string): Promise<string> {
    if (currentToken !== rejectedToken) return getToken();
    return acquireToken(async () => {
      const token = await createToken();
      await onTokenReplaced(token);
      return token;
    });
  }

  return { getToken, replaceToken };
}
