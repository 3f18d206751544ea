import { jwtDecode } from 'jwt-decode';

/** A hint from this device's clock, which may be wrong: the relay decides whether a token is valid. */
export function isTokenExpired(accessToken: string): boolean {
  try {
    const { exp: expirySeconds = Infinity } = jwtDecode(accessToken);
    return expirySeconds * 1000 <= Date.now();
  } catch {
    return false;
  }
}
