type AppleIdentity = {
  subject: string;
  /** Null unless Apple states that it has verified the address. */
  verifiedEmail: string | null;
  refreshToken: string;
};

export type AppleClient = {
  getAuthorizationUrl: (parameters: { state: string; nonce: string; callbackUrl: string }) => string;
  /** Verifies `identityToken` and exchanges `code`. Throws if either is invalid or they name different users. */
  redeemAuthorization: (parameters: {
    identityToken: string;
    code: string;
    nonce: string;
    callbackUrl: string;
  }) => Promise<AppleIdentity>;
  revokeRefreshToken: (refreshToken: string) => Promise<void>;
};
