import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** The id of the user `nobody`. PostgreSQL refuses to run as root. */
const UNPRIVILEGED_ID = 65534;
const OWNER = process.getuid?.() === 0 ? { uid: UNPRIVILEGED_ID, gid: UNPRIVILEGED_ID } : null;

export interface Cluster {
  url: string;
  start(): Promise<void>;
  /** Stops without a checkpoint, so that the next start runs crash recovery. */
  crash(): Promise<void>;
  /** Runs one of PostgreSQL's programs in the cluster's directory, and returns its stdout. */
  runProgram(name: string, programArguments: string[]): Promise<string>;
  remove(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts a temporary PostgreSQL cluster, since a test must not restart the one at DATABASE_URL. */
export async function startCluster(): Promise<Cluster> {
  const programDirectory = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  const directory = mkdtempSync(join(tmpdir(), 'afterbell-postgres-'));
  if (OWNER) chownSync(directory, OWNER.uid, OWNER.gid);
  const port = await findFreePort();

  async function runProgram(name: string, programArguments: string[]): Promise<string> {
    const options = { ...OWNER, cwd: directory, env: { LC_ALL: 'C' }, maxBuffer: Infinity };
    return (await promisify(execFile)(join(programDirectory, name), programArguments, options))
      .stdout;
  }

  async function start(): Promise<void> {
    const options = `-h 127.0.0.1 -p ${port} -c unix_socket_directories=`;
    await runProgram('pg_ctl', ['start', '--pgdata=data', '--log=log', '-o', options]);
  }

  async function crash(): Promise<void> {
    await runProgram('pg_ctl', ['stop', '--pgdata=data', '--mode=immediate']);
  }

  await runProgram('initdb', ['--pgdata=data', '--username=test', '--auth=trust', '--no-sync']);
  await start();
  return {
    url: `postgres://test@127.0.0.1:${port}/postgres`,
    start,
    crash,
    runProgram,
    remove: () => crash().finally(() => rmSync(directory, { recursive: true })),
  };
}
