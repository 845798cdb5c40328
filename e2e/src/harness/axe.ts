import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** A theme changes nothing that the other rules look at. */
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** Fading text would be measured at the wrong contrast, so this waits until the page's styles hold still. */
async function settle() {
  await document.fonts.ready;
  const styles = () =>
    [...document.body.querySelectorAll('*')]
      .map((element) => getComputedStyle(element))
      .map(({ opacity, color, backgroundColor }) => opacity + color + backgroundColor)
      .join();
  for (let before; before !== styles();) {
    before = styles();
    for (let frame = 0; frame < 5; frame += 1) await new Promise(requestAnimationFrame);
  }
}

/** The rest of axe's report is large, and slow to carry out of the page. */
const findViolations = async (options) => (await window.axe.run(options)).violations;

/** axe's serious and critical faults on the page as it stands, light and dark: `expect(await axeFaults(page)).toEqual([])`. */
export async function axeFaults(page) {
  // Evaluated, since the pages' content security policy refuses an added script.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  const faults = [];
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(settle);
    // No script runs in a question's frame, so axe would wait for it in vain.
    const options = {
      iframes: false,
      resultTypes: ['violations'],
      ...(colorScheme === 'dark' && { runOnly: COLOUR_RULES }),
    };
    for (const { id, impact, nodes } of await page.evaluate(findViolations, options)) {
      if (impact !== 'serious' && impact !== 'critical') continue;
      faults.push(...nodes.map((node) => `${colorScheme} ${id}: ${node.html.slice(0, 300)} ${node.failureSummary}`));
    }
  }
  return faults;
}
