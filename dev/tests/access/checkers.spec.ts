import { expect, test } from "@playwright/test";

import { axeViolations } from "./display";
import { layoutFaults } from "./layout-faults";

const TARGET = "width: 48px; height: 48px";

const CASES = [
  [`<button style="${TARGET}">Fine</button><p>Plain words</p>`, []],
  [`<p style="width: 20px; overflow: hidden">Narrow</p>`, ["Clipped: Narrow"]],
  [`<p style="height: 8px; overflow: hidden">Low</p>`, ["Clipped: Low"]],
  [`<p style="margin-left: 370px">Sideways</p>`, ["Clipped: Sideways"]],
  [`<div>Over</div><div style="margin-top: -9px">Under</div>`, ["Overlap: Over | Under"]],
  [`<p style="width: 30px; overflow-wrap: anywhere">Maghrib</p>`, ["Broken word: Maghrib"]],
  [`<button style="width: 48px; height: 47px">Low</button>`, ["Small: Low (48 × 47)"]],
  [`<button style="${TARGET}"></button>`, ["No name: button"]],
  [`<div tabindex="0" style="${TARGET}">Bare</div>`, ["No role: Bare"]],
] as const;

test("the layout check finds each kind of fault, and nothing else", async ({ page }) => {
  for (const [html, faults] of CASES) {
    await page.setContent(`<div id="root">${html}</div>`);
    expect.soft(await page.evaluate(layoutFaults), html).toEqual(faults);
  }
});

test("axe finds faint text", async ({ page }) => {
  await page.setContent(`<html lang="en"><title>Faint</title><p style="color: #999">Faint</p>`);
  expect(await axeViolations(page)).toEqual([expect.stringMatching(/^color-contrast/)]);
});
