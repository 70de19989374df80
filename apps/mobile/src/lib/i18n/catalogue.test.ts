import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { ar } from "./ar";
import { en } from "./en";

/** Each key with its texts. A plural has several. */
function entriesOf(catalogue, prefix = "") {
  return Object.entries(catalogue).flatMap(([name, value]) => {
    if (typeof value === "string") return [[prefix + name, [value]]];
    return "one" in value
      ? [[prefix + name, Object.values(value)]]
      : entriesOf(value, `${prefix}${name}.`);
  });
}

const [english, arabic] = [new Map(entriesOf(en)), new Map(entriesOf(ar))];
const slotsIn = (texts) => [...texts.join().matchAll(/\{\{(\w+)(?:, (\w+))?\}\}/g)];
const formats = new Set(slotsIn([...english.values(), ...arabic.values()]).map((slot) => slot[2]));

test("Arabic asks for no value that English does not", () => {
  const namesIn = (texts) => slotsIn(texts).map((slot) => slot[1]);
  const unknown = [...arabic].filter(([key, texts]) =>
    namesIn(texts).some((name) => !namesIn(english.get(key)).includes(name)),
  );
  expect(unknown).toEqual([]);
});

test("every format that a text names exists", () => {
  const known = [undefined, "number", "digits", ...Object.keys(en.units)];
  expect([...formats].filter((format) => !known.includes(format))).toEqual([]);
});

test("every key is used", () => {
  const root = path.resolve(__dirname, "../..");
  const source = readdirSync(root, { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(path.join(root, file), "utf8"))
    .join("\n");
  const templates = [...source.matchAll(/`(\w+\.[\w.]*)\$\{[^}]+\}([\w.]*)`/g)].map(
    ([, start, end]) => new RegExp(`^${start}\\w+${end}$`),
  );
  const isUsed = (key) =>
    source.includes(`"${key}"`) ||
    formats.has(key.replace(/^units\./, "")) ||
    templates.some((template) => template.test(key));
  expect([...english.keys()].filter((key) => !isUsed(key))).toEqual([]);
});
