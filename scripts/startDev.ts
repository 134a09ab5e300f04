// Starts Expo's dev server and, if DATABASE_URL is set, the sync server before it.
import { type ChildProcess, execSync, spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';

const childProcesses: ChildProcess[] = [];

function stopChildProcesses(): void {
  for (const child of childProcesses) child.kill();
}

/** The processes end together, with the exit code of the first. */
function superviseProcess<Child extends ChildProcess>(child: Child): Child {
  childProcesses.push(child);
  return child.once('exit', (code) => {
    process.exitCode ??= code ?? 0;
    stopChildProcesses();
  });
}

/** Returns an address at which both this machine's browser and a phone on its network arrive. */
function getNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((info) => info?.family === 'IPv4' && !info.internal)?.address ?? 'localhost'
  );
}

/** Resolves with the server's URL, or with `null` if it has printed an error and exited. */
async function startSyncServer(): Promise<string | null> {
  execSync('npm run build --prefix server --silent', { stdio: 'inherit' });
  const host = process.env.HOST || '0.0.0.0';
  const server = superviseProcess(
    spawn(process.execPath, ['server/dist/main.mjs'], {
      env: { ...process.env, HOST: host },
      stdio: ['ignore', 'pipe', 'inherit'],
    }),
  );
  for await (const line of createInterface({ input: server.stdout })) {
    const url = new URL(line.slice(line.indexOf('http://')));
    if (host === '0.0.0.0') url.hostname = getNetworkAddress();
    console.log(`The sync server listens at ${url.origin}`);
    return url.origin;
  }
  return null;
}

async function startDev(): Promise<void> {
  const env: NodeJS.ProcessEnv = {
    ...process.env,
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_METRO_LAZY: '1',
  };
  if (env.DATABASE_URL) {
    const syncUrl = await startSyncServer();
    if (syncUrl === null) return;
    env.EXPO_PUBLIC_SYNC_URL ||= syncUrl;
  }
  const expoArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)];
  superviseProcess(spawn(process.execPath, expoArguments, { env, stdio: 'inherit' }));
}

process.on('SIGINT', stopChildProcesses).on('SIGTERM', stopChildProcesses);
void startDev();
