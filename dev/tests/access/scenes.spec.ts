import { expect } from "@playwright/test";

import { axeViolations, COMMON_PHONE, showOn, stillness, unroll } from "./display";
import { layoutFaults } from "./layout-faults";
import { begin, enter } from "./tour";
import { TOURS } from "./tours";
import { test } from "../support/app";

const SMALLEST_PHONE = { width: 320, height: 568 };

test.use({ viewport: COMMON_PHONE, contextOptions: { reducedMotion: "reduce" } });

for (const tour of TOURS) {
  test(`everyone can use ${tour.name}`, async ({ app, page }) => {
    test.slow();
    const depth = tour.whole ? 60_000 : 3000;
    await begin(app, tour);
    for (const scene of tour.scenes) {
      const [name] = scene;
      const checkLayout = async (where) =>
        expect.soft(await page.evaluate(layoutFaults), `${name}, ${where}`).toEqual([]);

      await test.step(name, async () => {
        await enter(app, scene);
        await showOn(page, { ...SMALLEST_PHONE, fontScale: 1 });
        await checkLayout("320 wide");
        await showOn(page, { ...SMALLEST_PHONE, fontScale: 2 });
        await checkLayout("320 wide at 200%");
        await unroll(page, depth);
        await checkLayout("320 wide at 200%, further down");

        await showOn(page, COMMON_PHONE);
        await unroll(page, depth);
        await checkLayout("360 wide");
        for (const colorScheme of ["dark", "light"] as const) {
          await page.emulateMedia({ colorScheme });
          await stillness(page);
          expect.soft(await axeViolations(page), `${name}, ${colorScheme}`).toEqual([]);
        }
        await showOn(page, COMMON_PHONE);
      });
    }
  });
}
