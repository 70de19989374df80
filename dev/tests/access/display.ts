import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

export type Display = { width: number; height: number; fontScale: number };

export const COMMON_PHONE: Display = { width: 360, height: 780, fontScale: 1 };

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

/** Waits until nothing has moved or faded for a few frames. */
export async function stillness(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    let before = "";
    for (let quiet = 0; quiet < 4;) {
      await new Promise((next) => requestAnimationFrame(() => setTimeout(next)));
      const marks = document.querySelectorAll("#root :is([role], [dir], button)");
      const now = JSON.stringify([...marks].map((mark) => mark.getBoundingClientRect()));
      const fading = document.getAnimations().some(({ playState }) => playState === "running");
      quiet = now === before && !fading ? quiet + 1 : 0;
      before = now;
    }
  });
}

/** Changes the size of the screen and of its text under whatever is open. */
export async function showOn(page: Page, { fontScale, ...size }: Display): Promise<void> {
  await page.setViewportSize(size);
  await page.evaluate(async (scale) => {
    await window.preview.runtime.store.act((ledger) =>
      ledger.settings.fontScale === scale
        ? ledger
        : { ...ledger, settings: { ...ledger.settings, fontScale: scale } },
    );
  }, fontScale);
  await stillness(page);
}

/** Makes the screen as tall as its content: lists mount, and axe reads, only what is in view. */
export async function unroll(page: Page, limit: number): Promise<void> {
  const size = await page.evaluate(() => {
    const hidden = [...document.querySelectorAll("#root div:not([inert] *)")]
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight);
    return { width: innerWidth, height: innerHeight + Math.max(0, ...hidden) };
  });
  if (size.height === page.viewportSize()?.height) return;
  await page.setViewportSize({ ...size, height: Math.min(limit, size.height) });
  await stillness(page);
}

export async function axeViolations(page: Page): Promise<string[]> {
  // Loading axe takes longer than running it, so a page that has it is given no second copy.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? ";" : undefined;
  // The page has no frames, so axe need not open a second page to gather their results.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .withTags(WCAG_22_AA)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}
