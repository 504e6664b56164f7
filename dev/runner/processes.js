import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { constants, tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from './settings.js';

const stopSignalsByChild = new Map();
const temporaryDirectories = [];

/** An expected failure, which runCommand prints without a stack trace. */
export class CommandError extends Error {}

function listProcessTree(rootProcessId) {
  const rows = execFileSync('ps', ['-A', '-o', 'pid=', '-o', 'ppid='], { encoding: 'utf8' })
    .trim()
    .split('\n')
    .map((line) => line.trim().split(/\s+/).map(Number));
  const collectProcessIds = (processId) => [
    processId,
    ...rows
      .filter(([, parentId]) => parentId === processId)
      .flatMap(([id]) => collectProcessIds(id)),
  ];
  return collectProcessIds(rootProcessId);
}

// The Firebase CLI starts Java in its own process group, so a group signal would miss it.
function stopProcessTree(child, signal) {
  for (const processId of listProcessTree(child.pid)) {
    try {
      process.kill(processId, signal);
    } catch (error) {
      if (error.code !== 'ESRCH') throw error;
    }
  }
}

function releaseResources() {
  stopSignalsByChild.forEach((signal, child) => stopProcessTree(child, signal));
  for (const directory of temporaryDirectories) {
    rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Creates a directory that is removed when the command exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'studiolo-'));
  temporaryDirectories.push(directory);
  return directory;
}

/** Starts a process that is stopped, with its descendants, when the command exits. */
export function startProcess(command, args, { env, stopSignal = 'SIGKILL', ...options } = {}) {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    // Ctrl-C must not reach the child first: its descendants would be orphaned.
    detached: true,
    env: { ...process.env, ...env },
    ...options,
  });
  stopSignalsByChild.set(child, stopSignal);
  child.once('exit', () => stopSignalsByChild.delete(child));
  return child;
}

/** Runs Node with args and resolves to whether it exited with code 0. */
export async function runNodeProcess(args, options) {
  const [exitCode] = await once(startProcess(process.execPath, args, options), 'exit');
  return exitCode === 0;
}

/** Resolves when the child's output contains readyText; rejects with the output if it exits first. */
export function waitForOutput(child, { name, readyText, timeoutMs = 240_000 }) {
  return new Promise((resolve, reject) => {
    let output = '';
    const rejectWithOutput = (reason) => reject(new CommandError(`${output}\n${name} ${reason}`));
    const timer = setTimeout(() => rejectWithOutput(`timed out after ${timeoutMs} ms`), timeoutMs);
    const appendOutput = (chunk) => {
      output += chunk;
      if (!output.includes(readyText)) return;
      clearTimeout(timer);
      child.stdout.off('data', appendOutput);
      child.stderr.off('data', appendOutput);
      resolve(output);
    };
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.once('close', (exitCode) => rejectWithOutput(`exited with code ${exitCode}`));
  });
}

/** Runs a command's main function, then stops every child process. main may return an exit code. */
export async function runCommand(main) {
  process.on('exit', releaseResources);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  try {
    process.exit((await main()) ?? 0);
  } catch (error) {
    console.error(error instanceof CommandError ? error.message : error);
    process.exit(1);
  }
}
