import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { PROJECT_DIRECTORY, startPythonServer } from '../../support/processes';

/** Builds the browser preview, and serves it and an isolated server with the demo company on free ports. */
export default async function startServers() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'triveni-preview-'));
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: path.join(PROJECT_DIRECTORY, 'dev'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const apiServer = await startPythonServer(['dev.serve', '--isolated', '--demo']);
  const previewServer = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  process.env.REAL_API_URL = apiServer.url;
  process.env.PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

  return async () => {
    previewServer.close();
    await apiServer.stop();
    await rm(outputDirectory, { recursive: true });
  };
}
