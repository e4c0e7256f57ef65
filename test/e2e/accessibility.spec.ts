import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {test} from './preview';
import {SCREEN_TOURS, type VisitScreen} from './screenTours';

async function findSeriousViolations(page: Page) {
  const {violations} = await new AxeBuilder({page}).include('#app').analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}

test.use({viewport: {width: 360, height: 640}});

for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
  test(`finds no serious violation on the ${tourName} screens`, async ({
    page,
    preview,
  }) => {
    const checkScreen: VisitScreen = async (name, readyLocator) => {
      await expect(readyLocator).toBeVisible();
      expect.soft(await findSeriousViolations(page), name).toEqual([]);
    };

    await runTour(preview, checkScreen, page);
  });
}
