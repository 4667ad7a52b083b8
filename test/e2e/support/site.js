import express from 'express';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startBackend } from '../../../dev/backend.js';
import { DEV_PROJECT, exportProject } from '../../../dev/expo.js';
import { DEV_PORTS } from '../../../dev/ports.js';
import { stackEnv } from '../../emulator/config.js';
import { serve } from '../../emulator/ports.js';

function joinDevStack() {
  Object.assign(process.env, stackEnv(DEV_PORTS));
  return { ports: DEV_PORTS, stop() {} };
}

async function serveExport(folder, ports) {
  const script = `<script>window.stackPorts = ${JSON.stringify(ports)}</script>`;
  const exported = await readFile(join(folder, 'index.html'), 'utf8');
  const page = exported.replace('</head>', `${script}</head>`);
  return serve(
    express()
      // Each file's name holds its hash, so a browser may keep it for good.
      .use(express.static(folder, { index: false, immutable: true, maxAge: '1y' }))
      .use((_request, response) => response.send(page)),
  );
}

/**
 * Starts a stack, and serves an optimised web build of the dev entry on it at `url`. The stack's
 * addresses go into `process.env`.
 */
export async function startSite() {
  const oneProcess = process.env.E2E_STACK !== 'emulator';
  const [backend, folder] = await Promise.all([
    process.env.E2E_STACK === 'dev' ? joinDevStack() : startBackend({ oneProcess }),
    exportProject(DEV_PROJECT, ['--platform', 'web']),
  ]);
  const server = await serveExport(folder, backend.ports);
  return {
    url: server.url,
    stop: () => Promise.all([server.stop(), backend.stop()]),
  };
}
