const USER_INFO_PATTERN = /^(https?:\/\/)([^/?#]*)@/i;

export interface HttpSource {
  uri: string;
  headers: Record<string, string>;
}

/** Moves the percent-encoded `user:password@` of `url` into a Basic `Authorization` header. */
export function moveCredentialsToHeader(url: string): HttpSource {
  const userInfo = USER_INFO_PATTERN.exec(url)?.[2];
  if (userInfo === undefined) return { uri: url, headers: {} };

  // Each escape is one UTF-8 byte, and btoa takes one character per byte.
  const bytes = userInfo.replace(/%([0-9a-f]{2})/gi, (_escape, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  const login = userInfo.includes(':') ? bytes : `${bytes}:`;
  return {
    uri: url.replace(USER_INFO_PATTERN, '$1'),
    headers: { Authorization: `Basic ${btoa(login)}` },
  };
}
