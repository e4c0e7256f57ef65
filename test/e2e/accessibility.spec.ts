import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {test} from './preview';
import {SCREEN_FLOWS, type VisitScreen} from './screenFlows';

async function findSeriousViolations(page: Page) {
  const {violations} = await new AxeBuilder({page}).include('#app').analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}

test.use({viewport: {width: 360, height: 640}});

for (const [flowName, runFlow] of Object.entries(SCREEN_FLOWS)) {
  test(`finds no serious violation on the ${flowName} screens`, async ({
    page,
    preview,
  }) => {
    const checkScreen: VisitScreen = async (name, readyLocator) => {
      await expect(readyLocator).toBeVisible();
      expect.soft(await findSeriousViolations(page), name).toEqual([]);
    };

    await runFlow(preview, checkScreen, page);
  });
}
