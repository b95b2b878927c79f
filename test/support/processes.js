const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const readline = require('node:readline');
const { setTimeout: sleep } = require('node:timers/promises');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const STARTUP_TIMEOUT_MS = 90_000;

async function waitUntilHealthy(url) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (Date.now() > deadline) throw new Error(`${url}/health did not answer within ${STARTUP_TIMEOUT_MS} ms`);
    await sleep(100);
  }
}

/** Starts a Python module that prints its URL as its first line, and waits until it answers. */
async function startPythonServer(moduleArguments) {
  const pythonPath = execFileSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  }).trim();
  const child = spawn(pythonPath, ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PYTHONPATH: path.join(PROJECT_DIRECTORY, 'test') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const [url] = await Promise.race([once(readline.createInterface({ input: child.stdout }), 'line'), exit]);
  if (child.exitCode !== null) throw new Error(`${moduleArguments[0]} exited with status ${child.exitCode}`);

  async function stop() {
    child.kill();
    await exit;
  }
  await waitUntilHealthy(url).catch(async (error) => {
    await stop();
    throw error;
  });
  return { url, stop };
}

module.exports = { PROJECT_DIRECTORY, startPythonServer };
