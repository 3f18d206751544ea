// React Native's URL class misparses hosts. As in browsers, a backslash ends the authority, and the
// host follows its last `@`.
const HOST_PATTERN = /^[a-z]+:\/\/(?:[^/\\?#]*@)?(\[[^\]]*\]|[^/\\?#:]*)/i;
const LOCAL_HOST_PATTERN = /^((.+\.)?localhost\.?|127(\.\d+){1,3}|0\.0\.0\.0|\[::1?\])$/;

export function getUrlHost(url: string): string {
  return HOST_PATTERN.exec(url)?.[1]?.toLowerCase() ?? '';
}

/** True for an address that names the machine on which it was printed. */
export function isLocalUrl(url: string): boolean {
  return LOCAL_HOST_PATTERN.test(getUrlHost(url));
}
