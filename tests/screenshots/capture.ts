import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser, Locator } from 'playwright-core';

import { launchBrowser } from '../e2e/support/browser';
import { createPreviewApp, type PreviewApp } from '../e2e/support/preview-app';
import { startPreviewServer } from '../e2e/support/preview-server';
import { listControlProblems } from './control-problems';
import { enlargeText, setReportedFontScale } from './enlarge-text';
import {
  DEFAULT_VARIANT_NAMES,
  VARIANTS,
  type Scene,
  type Variant,
  type VariantName,
} from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Longer than the app's longest transition. */
const TRANSITION_MS = 450;

async function loadScenes(): Promise<Scene[]> {
  const modules: { scenes: Scene[] }[] = await Promise.all(
    readdirSync(SCENE_DIRECTORY).map((name) => import(path.join(SCENE_DIRECTORY, name))),
  );
  return modules.flatMap((module) => module.scenes);
}

async function selectLightAppearance(app: PreviewApp): Promise<void> {
  await app.getControl('tab', 'components.tabs.settings').click();
  await app.page
    .getByRole('button', { name: app.translate('settings.display.appearance') })
    .click();
  await app.getControl('radio', 'settings.display.light').click();
  await app.getControl('tab', 'components.tabs.tv').click();
}

async function captureScene(
  browser: Browser,
  previewUrl: string,
  scene: Scene,
  variantName: VariantName,
): Promise<void> {
  const { appearance, fontScale, ...options }: Variant = VARIANTS[variantName];
  const app = await createPreviewApp(browser, previewUrl, { ...options, receiver: scene.receiver });

  async function capture(stateName: string, subject?: Locator): Promise<void> {
    const outputPath = path.join(OUTPUT_DIRECTORY, variantName, `${scene.name}-${stateName}.png`);
    await app.page.waitForTimeout(TRANSITION_MS);
    if (fontScale) {
      await enlargeText(app.page, fontScale);
      await app.page.waitForTimeout(TRANSITION_MS);
    }
    await subject?.scrollIntoViewIfNeeded();
    await app.page.screenshot({ path: outputPath });
    console.log(path.relative(process.cwd(), outputPath));
    for (const problem of await listControlProblems(app.page)) {
      console.error(`  ${problem}`);
      process.exitCode = 1;
    }
  }

  try {
    if (fontScale) await setReportedFontScale(app.page, fontScale);
    await app.open();
    if (appearance === 'light') await selectLightAppearance(app);
    await scene.run(app, capture);
  } catch (error) {
    console.error(
      `Scene ${scene.name} failed in variant ${variantName}:`,
      error,
      ...app.pageErrors,
    );
    process.exitCode = 1;
    await capture('FAILED');
  } finally {
    await app.close();
  }
}

/** `--scene` selects by name prefix and `--variant` by name; both can be repeated. */
async function captureScreenshots(): Promise<void> {
  const { values: filters } = parseArgs({
    options: {
      scene: { type: 'string', multiple: true },
      variant: { type: 'string', multiple: true },
    },
  });
  const scenes = (await loadScenes()).filter(
    (scene) => filters.scene?.some((prefix) => scene.name.startsWith(prefix)) ?? true,
  );
  const server = await startPreviewServer();
  const browser = await launchBrowser();
  for (const scene of scenes) {
    for (const variantName of scene.variantNames ?? DEFAULT_VARIANT_NAMES) {
      if (filters.variant && !filters.variant.includes(variantName)) continue;
      await captureScene(browser, server.url, scene, variantName);
    }
  }
  await browser.close();
  server.stop();
}

captureScreenshots();
