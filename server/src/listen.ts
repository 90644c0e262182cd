import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import type { Config } from './config';
import { codeOf } from './errors';

const DRAIN_MS = 25_000;

export interface Listener {
  url: string;
  /** Takes no new connections, and resolves once open requests are answered. */
  drain(): Promise<void>;
}

export async function listen(
  app: RequestListener,
  { host, port }: Pick<Config, 'host' | 'port'>,
): Promise<Listener> {
  const server = createServer(
    {
      // Longer than a proxy's usual 60 s, so that the proxy closes first.
      keepAliveTimeout: 65_000,
      // A 200 MB video over a mobile network.
      requestTimeout: 30 * 60_000,
    },
    app,
  );
  await once(server.listen(port, host), 'listening').catch(error => {
    throw codeOf(error) === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Set PORT to another.`)
      : error;
  });

  const bound = (server.address() as AddressInfo).port;
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${bound}`,
    async drain() {
      // close() alone would let a busy keep-alive connection go on for ever.
      server.prependListener('request', (_req, res) =>
        res.setHeader('Connection', 'close'),
      );
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
