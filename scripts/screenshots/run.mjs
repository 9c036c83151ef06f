// Usage: npm run screenshots -- [--width 320] [--scheme dark] [--only <pattern>]
import { parseArgs } from 'node:util';
import { startPreviewBrowser } from '../../test/browser/previewBrowser.mjs';
import { IMAGE_SCENES, SCENES } from './scenes.mjs';

const WORKER_COUNT = 3;
const ANIMATION_MS = 700;

const { values: options } = parseArgs({
  options: {
    width: { type: 'string', default: '390' },
    scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    only: { type: 'string', default: '' },
  },
});
const outputDirectory = `out/screenshots/${options.width}`;

async function saveScreenshot(phone, path) {
  await phone.page
    .locator('[role=button], [role=progressbar]')
    .visible()
    .first()
    .waitFor();
  await phone.page.waitForTimeout(ANIMATION_MS);
  await phone.page.screenshot({ path });
}

async function saveSharedImage(phone, path) {
  await (await phone.download('Share')).saveAs(path);
}

async function captureScene(browser, { scene, colorScheme, save }) {
  const [name, phoneOptions, ...steps] = scene;
  const phone = await browser.openPhone({
    ...phoneOptions,
    colorScheme,
    width: Number(options.width),
  });
  try {
    for (const step of steps) {
      await step(phone);
    }
    await save(phone, `${outputDirectory}/${colorScheme}/${name}.png`);
  } catch (error) {
    phone.pageErrors.push(error);
  }
  for (const error of phone.pageErrors) {
    console.error(`Scene ${name} (${colorScheme}) failed: ${error.message}`);
    process.exitCode = 1;
  }
  await phone.close();
}

const jobs = options.scheme
  .flatMap(colorScheme => [
    ...SCENES.map(scene => ({ scene, colorScheme, save: saveScreenshot })),
    ...IMAGE_SCENES.map(scene => ({
      scene,
      colorScheme,
      save: saveSharedImage,
    })),
  ])
  .filter(({ scene: [name] }) => new RegExp(options.only).test(name));
console.log(`Writing ${jobs.length} pictures to ${outputDirectory}`);

const previewBrowser = await startPreviewBrowser();
await Promise.all(
  Array.from({ length: WORKER_COUNT }, async () => {
    while (jobs.length > 0) {
      await captureScene(previewBrowser, jobs.shift());
    }
  }),
);
await previewBrowser.close();
