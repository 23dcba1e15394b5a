import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import getPort from 'get-port';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../../server');
const START_TIMEOUT_MS = 60_000;

let isServerBuilt = false;

/** Runs the production server build as a child process, on a free port unless `port` is given. */
export async function startServerProcess(environment: Record<string, string>, port?: number) {
  if (!isServerBuilt) {
    execFileSync(process.execPath, ['build.mjs'], { cwd: SERVER_DIRECTORY });
    isServerBuilt = true;
  }
  port ??= await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: { ...environment, NODE_ENV: 'production', LOG_LEVEL: 'info', PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (
    !(await fetch(`${url}/health`).then(
      (response) => response.ok,
      () => false,
    ))
  ) {
    if (child.exitCode !== null || Date.now() > deadline) {
      child.kill('SIGKILL');
      throw new Error(`The server did not become healthy (exit code ${child.exitCode}).`);
    }
    await delay(50);
  }

  return {
    url,
    port,
    child,
    /** Peak resident memory in megabytes. Linux only. */
    async readPeakMemoryMb() {
      const status = await readFile(`/proc/${child.pid}/status`, 'utf8');
      return Math.round(Number(/VmHWM:\s+(\d+)/.exec(status)?.[1]) / 1024);
    },
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
