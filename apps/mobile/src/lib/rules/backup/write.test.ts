import * as fc from "fast-check";

import { arbitraryLife, playLife } from "@test/support/random-actions";
import { ledgerAfter, TODAY, zakatDraft } from "@test/support/rules";
import { seededHistory } from "@test/support/seeded-history";
import { finish } from "@test/support/stores";

import { addFasts } from "../fasts/debts";
import { MonthNotLoaded } from "../prayers/history";
import { saveCounter } from "../tallies";
import { readBackup } from "./read";
import { writeBackup } from "./write";
import { saveZakat } from "../zakat/dues";

function expectRoundTrip({ ledger, today = TODAY }) {
  const restored = finish(readBackup(Buffer.from(finish(writeBackup(ledger, today)))));
  expect(restored).toEqual({ ...ledger, backup: { exportedOn: today, changedSince: null } });
}

test("export then import gives the same state, after any life", () => {
  fc.assert(
    fc.property(arbitraryLife, (life) => expectRoundTrip(playLife(life))),
    { seed: 1, numRuns: 60 },
  );
});

test.each([1, 30, 400])("and after %i days of heavy use", (days) => {
  expectRoundTrip({ ledger: seededHistory({ days, today: TODAY, language: "ar", seed: days }) });
});

test("whatever was typed comes back as it was", () => {
  const awkward = fc.constantFrom(
    '"',
    "\\",
    "\n",
    "\0",
    "\u2028",
    "\ufeff",
    "\ud83c",
    "]",
    "{",
    "ﷺ",
  );
  const unit = fc.oneof(awkward, fc.string({ unit: "binary", minLength: 1, maxLength: 1 }));
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 20 }), (text) => {
      const counter = saveCounter({ id: "named", name: text, target: null });
      expectRoundTrip({
        ledger: ledgerAfter(TODAY, counter, saveZakat(zakatDraft({ note: text }))),
      });
    }),
    { seed: 1 },
  );
});

test("each record has a line of its own", () => {
  const ledger = ledgerAfter(TODAY, addFasts(3, 1447, "travel"));
  const lines = finish(writeBackup(ledger, TODAY)).match(/\{.*"travel".*\}/g);
  expect(lines.map((line) => JSON.parse(line))).toEqual(ledger.fastDebts);
});

test("a ledger with history that is not loaded is not written", () => {
  const partial = { ...seededHistory({ days: 3, today: TODAY }), history: {} };
  expect(() => finish(writeBackup(partial, TODAY))).toThrow(MonthNotLoaded);
});

test("a file too large to import is not written", () => {
  const ledger = ledgerAfter(TODAY, saveZakat(zakatDraft({ note: "\u0001".repeat(200) })));
  const zakatDues = Array.from({ length: 40_000 }, (_, id) => ({
    ...ledger.zakatDues[0],
    id: `${id}`,
  }));
  expect(() => finish(writeBackup({ ...ledger, zakatDues }, TODAY))).toThrow("tooLarge");
});
