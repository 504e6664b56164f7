import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import pLimit from 'p-limit';

import { createEmulatorContext } from '../createEmulatorContext.js';
import * as factories from '../factories/index.js';
import { startBackOffice } from '../runner/backOffice.js';
import { launchBrowser } from '../runner/browser.js';
import { startEmulators, warmUpFunctions } from '../runner/emulators.js';
import { ensurePreviewServer } from '../runner/metro.js';
import { CommandError, runCommand } from '../runner/processes.js';
import { seedEmulators } from '../runner/seed.js';
import { PROJECT_ID, ROOT_DIRECTORY } from '../runner/settings.js';
import { TEST_LOGINS } from '../testLogins.js';
import { captureBackOfficeScenario } from './captureBackOfficeScenario.js';
import { captureScenario } from './captureScenario.js';
import { loadScenarios } from './loadScenarios.js';
import { servePreviewBundle } from './servePreviewBundle.js';
import { writeContactSheet } from './writeContactSheet.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const CONCURRENT_PAGE_COUNT = 3;
const DEFAULTS = { width: '390', language: 'en' };

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      width: { type: 'string', default: DEFAULTS.width },
      language: { type: 'string', default: DEFAULTS.language },
    },
  });
  const fileSuffix = Object.keys(DEFAULTS)
    .filter((name) => values[name] !== DEFAULTS[name])
    .map((name) => `.${values[name]}`)
    .join('');
  return {
    filters: positionals,
    width: Number(values.width),
    language: values.language,
    fileSuffix,
  };
}

async function prepareServer() {
  await startEmulators();
  await seedEmulators();
  await warmUpFunctions(['executeOperation', 'controlFakeGateways', 'getPhoto']);
  const context = createEmulatorContext({ projectId: PROJECT_ID });
  const users = {};
  for (const [role, login] of Object.entries(TEST_LOGINS)) {
    users[role] = { ...login, id: (await context.auth.getUserByEmail(login.email)).uid };
  }
  return { context, factories, users };
}

async function preparePreview() {
  const previewUrl = await ensurePreviewServer();
  return { previewUrl, bundleUrl: await servePreviewBundle(previewUrl) };
}

function isBackOfficeScenario({ feature }) {
  return feature === 'backOffice';
}

function printResult(id, { failure, pageErrors }) {
  console.log(`${failure ? 'FAIL' : 'ok  '} ${id}`);
  if (failure) console.log(`     ${failure.stack ?? failure}`);
  for (const message of pageErrors) console.log(`     page error: ${message.slice(0, 400)}`);
}

await runCommand(async () => {
  const { filters, fileSuffix, ...pageOptions } = parseOptions();
  const getOutputPath = (name) => path.join(OUTPUT_DIRECTORY, `${name}${fileSuffix}.png`);
  const scenarios = await loadScenarios(filters);
  if (scenarios.length === 0) throw new CommandError(`No scenario matches: ${filters.join(' ')}`);

  const [server, preview, browser] = await Promise.all([
    prepareServer(),
    scenarios.every(isBackOfficeScenario) ? null : preparePreview(),
    launchBrowser(),
    scenarios.some(isBackOfficeScenario) ? startBackOffice() : null,
  ]);
  async function captureAndPrint(scenario) {
    const outputPath = getOutputPath(scenario.id);
    rmSync(outputPath, { force: true });
    const run = { ...pageOptions, ...preview, server, browser, outputPath };
    const capture = isBackOfficeScenario(scenario) ? captureBackOfficeScenario : captureScenario;
    const result = await capture(scenario, run);
    printResult(scenario.id, result);
    return result;
  }
  const limitConcurrency = pLimit(CONCURRENT_PAGE_COUNT);
  const results = await Promise.all(
    scenarios.map((scenario) => limitConcurrency(captureAndPrint, scenario)),
  );

  for (const feature of new Set(scenarios.map((scenario) => scenario.feature))) {
    const imagePaths = scenarios
      .filter((scenario) => scenario.feature === feature)
      .map(({ id }) => getOutputPath(id))
      .filter(existsSync);
    if (imagePaths.length === 0) continue;
    await writeContactSheet(imagePaths, getOutputPath(feature));
    console.log(`Contact sheet: ${getOutputPath(feature)}`);
  }
  return results.some(({ failure }) => failure) ? 1 : 0;
});
