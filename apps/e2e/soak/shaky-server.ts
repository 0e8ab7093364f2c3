import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../../api/src/lib/settings';

const CLI = fileURLToPath(new URL('../../api/src/cli.ts', import.meta.url));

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
  let child: ChildProcess;
  let port: number | undefined;

  async function start(): Promise<void> {
    const started = spawn(process.execPath, ['--import', 'tsx', CLI, 'serve'], {
      env: { NODE_ENV: 'production', ...env },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    child = started;
    for await (const line of createInterface(started.stdout)) {
      port = Number(/running at http:\S+:(\d+)/.exec(line)?.[1]) || undefined;
      if (port) return;
    }
    throw new Error('The server ended before it was ready.');
  }

  async function kill(): Promise<void> {
    port = undefined;
    if (child.kill('SIGKILL')) await once(child, 'exit');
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
    if (!port) return void phone.destroy();
    const server = connect(port, '127.0.0.1');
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
