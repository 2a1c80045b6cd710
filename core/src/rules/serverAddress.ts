export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);
}

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])(?::(\d{1,5}))?(?:[/?#]\S*)?$/;
const USUAL_PORTS: Record<string, number> = { http: 80, https: 443 };

export type ServerAddress = { origin: string } | { problem: 'unreadable' | 'unencrypted' };

/** Reads a server's address as typed, or as a link into its web app. Plain HTTP is for loopback alone. */
export function readServerAddress(typed: string): ServerAddress {
  const [, typedScheme, host, typedPort] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  if (!host || Number(typedPort) > 65_535) return { problem: 'unreadable' };
  const scheme = typedScheme ?? (isLoopback(host) ? 'http' : 'https');
  if (scheme === 'http' && !isLoopback(host)) return { problem: 'unencrypted' };
  const port = typedPort && Number(typedPort) !== USUAL_PORTS[scheme] ? `:${Number(typedPort)}` : '';
  return { origin: `${scheme}://${host}${port}` };
}
