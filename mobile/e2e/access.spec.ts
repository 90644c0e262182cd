import AxeBuilder from '@axe-core/playwright';
import { CENTRE, expect, test } from './support/journey';
import { screensOf } from './support/screens';

test.use({ sample: true, serviceWorkers: 'block' });
test.describe.configure({ mode: 'parallel', timeout: 600_000 });

// Text that is still fading in would be judged for its contrast.
const SETTLE_MS = 600;

async function visitEveryScreen({ page, api, phone }, inspect) {
  await phone.moveTo(CENTRE);
  await phone.face(340);
  await phone.signIn();
  for (const [name, [address, content]] of Object.entries(
    await screensOf(api),
  )) {
    await phone.open(address);
    await expect(page.getByRole('main')).toContainText(new RegExp(content));
    await expect(page.getByText(/^Loading/)).toHaveCount(0);
    await page.waitForTimeout(SETTLE_MS);
    expect.soft(await inspect(), name).toEqual([]);
    await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  }
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on any ${colorScheme} screen`, async ({
    page,
    api,
    phone,
  }) => {
    await page.emulateMedia({ colorScheme });
    await visitEveryScreen({ page, api, phone }, async () => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    });
  });
}

/** Doubles the text and nothing else, as a phone's text-size setting does. */
function doubleText() {
  const texts = [
    ...document.querySelectorAll('[dir="auto"], input, textarea'),
  ].map(element => {
    const { fontSize, lineHeight, fontFamily } =
      window.getComputedStyle(element);
    return { element, fontSize, lineHeight, fontFamily };
  });
  for (const { element, fontSize, lineHeight } of texts.filter(
    text => !text.fontFamily.includes('Icons'),
  )) {
    Object.assign(element.style, {
      fontSize: `calc(2 * ${fontSize})`,
      lineHeight: `calc(2 * ${lineHeight})`,
    });
  }
}

/** Text that runs out of a box which neither grows nor scrolls. */
function clippedText() {
  const isClipped = element => {
    const text = element.getBoundingClientRect();
    let [freeX, freeY] = [false, false];
    for (let box = element.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY } = window.getComputedStyle(box);
      const { left, right, bottom } = box.getBoundingClientRect();
      // What the compass moves slides out of view on purpose.
      freeX ||=
        overflowX === 'auto' || box.style.transform.includes('translateX');
      freeY ||= overflowY === 'auto';
      const outX =
        !freeX &&
        overflowX === 'hidden' &&
        (text.left < left - 1 || text.right > right + 1);
      if (
        outX ||
        (!freeY && overflowY === 'hidden' && text.bottom > bottom + 1)
      ) {
        return true;
      }
    }
    return false;
  };
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(
      element =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden="true"], [role="img"]') &&
        isClipped(element),
    )
    .map(element => element.textContent);
}

test('nothing clips at 320 px wide, with normal or 200% text', async ({
  page,
  api,
  phone,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await visitEveryScreen({ page, api, phone }, async () => {
    const normal = await page.evaluate(clippedText);
    await page.evaluate(doubleText);
    return [...normal, ...(await page.evaluate(clippedText))];
  });
});
