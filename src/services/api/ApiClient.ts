import type { TokenPair } from '@bluewren/contract/auth';
import { ApiError, hasErrorKind } from './ApiError';
import type { HttpClient, HttpRequest, HttpResponse } from './HttpClient';

export interface TokenHolder {
  getTokens(): TokenPair;
  saveTokens(tokens: TokenPair): Promise<void>;
  /** Called when the server refuses the refresh token. */
  handleRevocation(): void;
}

/** Authenticated requests of one account. `signal` aborts them all when the account closes. */
export class ApiClient {
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly http: HttpClient,
    private readonly tokenHolder: TokenHolder,
    private readonly signal: AbortSignal,
  ) {}

  sendRequest<Body>(request: Omit<HttpRequest, 'signal'>): Promise<HttpResponse<Body>> {
    return this.runWithToken((token) =>
      this.http.sendRequest<Body>({
        ...request,
        headers: { ...request.headers, Authorization: `Bearer ${token}` },
        signal: this.signal,
      }),
    );
  }

  /** Runs `operation`, and once more with a refreshed token if it throws `unauthorized`. */
  async runWithToken<Result>(operation: (token: string) => Promise<Result>): Promise<Result> {
    const token = this.getSessionToken();
    try {
      return await operation(token);
    } catch (error) {
      if (!hasErrorKind(error, 'unauthorized')) {
        throw error;
      }
    }
    if (token === this.getSessionToken()) {
      this.pendingRefresh ??= this.refreshTokens().finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
    return operation(this.getSessionToken());
  }

  private getSessionToken(): string {
    if (this.signal.aborted) {
      throw new ApiError('aborted');
    }
    return this.tokenHolder.getTokens().token;
  }

  private async refreshTokens(): Promise<void> {
    try {
      const { status, body } = await this.http.sendRequest<Partial<TokenPair>>({
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken: this.tokenHolder.getTokens().refreshToken },
        signal: this.signal,
      });
      const { token, refreshToken } = body;
      // A proxy's page with status 200 must not replace the stored tokens.
      if (!token || !refreshToken) {
        throw new ApiError('unavailable', { status });
      }
      await this.tokenHolder.saveTokens({ token, refreshToken });
    } catch (error) {
      if (hasErrorKind(error, 'unauthorized')) {
        this.tokenHolder.handleRevocation();
      }
      throw error;
    }
  }
}
