import { z } from 'zod';
import { RequestError } from '../requestError';
import type { HttpClient, HttpRequest } from './httpClient';

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  accountId: z.string(),
});

/** `rotationId` is present from just before a refresh until its response is stored. */
export const storedTokensSchema = tokensSchema.extend({ rotationId: z.string().optional() });

export type StoredTokens = z.infer<typeof storedTokensSchema>;

export interface TokenStorage {
  loadTokens(): Promise<StoredTokens | null>;
  saveTokens(tokens: StoredTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface TokenSessionOptions {
  http: Pick<HttpClient, 'sendRequest'>;
  storage: TokenStorage;
  createRotationId(): string;
  /** The relay refused the refresh token. The tokens are already cleared. */
  onRefused(): void;
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof RequestError && error.status === 401;
}

function isSuperseded(error: unknown): boolean {
  return error instanceof RequestError && error.code === 'refresh_superseded';
}

function createSignedOutError(): RequestError {
  return new RequestError('signed_out', 'The session has ended.');
}

/** Holds one session's tokens. Only the relay's refusal ends it, never a network failure. */
export class TokenSession {
  private tokens: StoredTokens | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(private readonly options: TokenSessionOptions) {}

  get accessToken(): string | null {
    return this.tokens?.accessToken ?? null;
  }

  /** Resolves true if the storage held a session. */
  async restoreTokens(): Promise<boolean> {
    this.tokens = await this.options.storage.loadTokens();
    return this.tokens !== null;
  }

  async saveTokens(tokens: StoredTokens): Promise<void> {
    await this.writeTokens(tokensSchema.parse(tokens));
  }

  /** Forgets the tokens without telling the relay. */
  async clearTokens(): Promise<void> {
    this.tokens = null;
    await this.options.storage.clearTokens();
  }

  /** Sends an authorized request, and repeats it once after a 401 and a refresh. */
  async sendRequest<Response = void>(request: HttpRequest): Promise<Response> {
    const { accessToken } = this.requireTokens();
    try {
      return await this.options.http.sendRequest<Response>(request, accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
    }
    await this.refreshTokens(accessToken);
    return this.options.http.sendRequest<Response>(request, this.requireTokens().accessToken);
  }

  /** Replaces `rejectedAccessToken`. Concurrent callers share one request: a second would count as reuse. */
  async refreshTokens(rejectedAccessToken: string): Promise<void> {
    const tokens = this.requireTokens();
    if (tokens.accessToken === rejectedAccessToken) {
      this.pendingRefresh ??= this.rotateTokens(tokens).finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
  }

  private async rotateTokens(tokens: StoredTokens): Promise<void> {
    const { refreshToken, rotationId = this.options.createRotationId() } = tokens;
    const isSameSession = (): boolean => this.tokens?.refreshToken === refreshToken;
    // Stored first, so that a lost response can be requested again, even after a restart.
    await this.writeTokens({ ...tokens, rotationId });
    try {
      const successor = await this.options.http.sendRequest<StoredTokens>({
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken, rotationId },
      });
      if (isSameSession()) {
        await this.saveTokens(successor);
      }
    } catch (error) {
      if (isUnauthorized(error) && isSameSession()) {
        await this.clearTokens();
        this.options.onRefused();
      } else if (isSuperseded(error) && isSameSession()) {
        // Someone else has used the successor. A new id counts as reuse, and ends their access too.
        await this.writeTokens({ ...tokens, rotationId: undefined });
      }
      throw error;
    }
  }

  private async writeTokens(tokens: StoredTokens): Promise<void> {
    this.tokens = tokens;
    await this.options.storage.saveTokens(tokens);
  }

  private requireTokens(): StoredTokens {
    if (!this.tokens) {
      throw createSignedOutError();
    }
    return this.tokens;
  }
}
