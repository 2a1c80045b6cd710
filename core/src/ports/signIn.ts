import type { ProviderName } from '../rules/signIn';

export interface CodeSender {
  /** Only mail proves an address. The terminal is read by whoever runs the server. */
  by: 'mail' | 'terminal';
  send(email: string, code: string): Promise<void>;
}

/** The claims of an ID token whose signature, issuer, audience and expiry were checked. */
export type IdClaims = Record<string, unknown> & { sub: string };

export interface ProviderRelay {
  authorizationUrl(request: { callbackUrl: string; state: string; nonce: string }): Promise<string>;
  exchange(code: string, callbackUrl: string): Promise<{ idToken: string; refreshToken: string | null }>;
  revoke(refreshToken: string): Promise<void>;
}

export interface IdentityProvider {
  /** Null for a token that fails a check. */
  verify(idToken: string): Promise<IdClaims | null>;
  /** Null without the provider's secret: then only ID tokens that a client fetched itself are accepted. */
  relay: ProviderRelay | null;
}

export interface SignInPorts {
  passwords: {
    hash(password: string): Promise<string>;
    verify(hash: string, password: string): Promise<boolean>;
  };
  codes: CodeSender | null;
  providers: Partial<Record<ProviderName, IdentityProvider>>;
}
