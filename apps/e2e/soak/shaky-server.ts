import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import type { Environment } from '../../api/src/lib/settings';
import { spawnServer, type ServerProcess } from '../bench/server-process';

export interface ShakyServer {
  url: string;
  /** Drops every connection without warning. */
  cut(): void;
  /** Ends the server with SIGKILL, and starts another on the same data. */
  crash(): Promise<void>;
  close(): Promise<void>;
}

/** The real server in a process of its own, behind a relay whose address outlasts it. */
export async function startShakyServer(env: Environment): Promise<ShakyServer> {
  const streams = new Set<Socket>();
  let running: ServerProcess | undefined;

  async function start(): Promise<void> {
    running = await spawnServer(env);
  }

  async function kill(): Promise<void> {
    const doomed = running;
    running = undefined;
    await doomed?.stop('SIGKILL');
  }

  function cut(): void {
    for (const stream of streams) stream.destroy();
  }

  function forward(from: Socket, to: Socket): void {
    streams.add(from);
    from.setNoDelay().pipe(to);
    from.on('error', () => to.destroy());
    from.on('close', () => streams.delete(from));
  }

  await start();
  const relay = createServer((phone) => {
    if (!running) return void phone.destroy();
    const server = connect(Number(new URL(running.url).port), '127.0.0.1');
    forward(phone, server);
    forward(server, phone);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    cut,
    crash: () => kill().then(start),
    close() {
      relay.close();
      cut();
      return kill();
    },
  };
}
