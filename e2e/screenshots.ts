// `npm run screenshots`: every screen and state, into screenshots/<view>/.
import { test } from './support/player';
import { TOURS, walk } from './support/tours';
import { useView, VIEWS } from './support/views';

for (const [viewName, view] of Object.entries(VIEWS)) {
  test.describe(viewName, () => {
    useView(test, view);
    for (const [tourName, tour] of Object.entries(TOURS)) {
      test(tourName, ({ player }) =>
        walk(tour, player, async (name, page) => {
          // Icons and smooth scrolling come a moment after their screen.
          await page.waitForTimeout(400);
          await page.screenshot({ path: `screenshots/${viewName}/${name}.png` });
        })
      );
    }
  });
}
