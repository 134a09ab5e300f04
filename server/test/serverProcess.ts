import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { scripts } from '../package.json';

/** Those of `npm start`. The process is started directly, so that SIGKILL reaches it. */
const NODE_ARGUMENTS = scripts.start.replace('exec node ', '').split(' ');

export interface ServerProcess {
  url: string;
  pid: number;
  /** Returns everything written to stdout and stderr so far. */
  getOutput(): string;
  /** Resolves with the exit code, which is `null` if the signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the built server on a free loopback port. Rejects with its output if it exits. */
export function startServer(databaseUrl: string, variables = {}): Promise<ServerProcess> {
  const env = { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', ...variables };
  const child = spawn(process.execPath, NODE_ARGUMENTS, { env, cwd: join(__dirname, '..') });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await closed;
    return child.exitCode;
  }

  return new Promise((resolve, reject) => {
    child.once('close', (code) => reject(new Error(`Exit code ${code}: ${output}`)));
    child.stdout.once('data', (data) => {
      const url = /http:\S+/.exec(String(data))?.[0] ?? '';
      resolve({ url, pid: child.pid ?? 0, getOutput: () => output, stop });
    });
  });
}
