import { createHash } from "node:crypto";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";

import { runCommand } from "./command";

const sha256 = (text) => createHash("sha256").update(text).digest("hex");
const published = { "one.mp3": "a whole clip", "two.mp3": "##firstsecond" };
const bundled = { "one.mp3": "a whole clip", "two-1.mp3": "first", "two-2.mp3": "second" };
const clips = [
  { name: "one.mp3", sha256: sha256("a whole clip") },
  {
    name: "two.mp3",
    sha256: sha256("##firstsecond"),
    parts: [
      { name: "two-1.mp3", start: 2, end: 7, sha256: sha256("first") },
      { name: "two-2.mp3", start: 7, end: 13, sha256: sha256("second") },
    ],
  },
];

let root, server, publisher, requests, faults;

beforeEach(async () => {
  root = mkdtempSync(path.join(tmpdir(), "recitations-"));
  requests = [];
  faults = {};
  server = createServer((request, response) => {
    const name = request.url.replace("/release/", "");
    requests.push(name);
    if (faults[name]) faults[name](response);
    else response.end(published[name]);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  publisher = `http://127.0.0.1:${server.address().port}/release/`;
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
  rmSync(root, { recursive: true });
});

function put(folder, files) {
  mkdirSync(path.join(root, folder), { recursive: true });
  for (const [name, text] of Object.entries(files)) {
    writeFileSync(path.join(root, folder, name), text);
  }
}

function assets() {
  const folder = path.join(root, "assets");
  return Object.fromEntries(
    readdirSync(folder).map((name) => [name, readFileSync(path.join(folder, name), "utf8")]),
  );
}

async function run(args = [], list = clips) {
  const errors = [];
  const exitCode = await runCommand(args, {
    clips: list,
    publisher,
    assetsFolder: path.join(root, "assets"),
    workingFolder: root,
    output: { log() {}, error: (line) => errors.push(line) },
  });
  return { exitCode, error: errors[0] };
}

const failure = (pattern) => ({ exitCode: 1, error: expect.stringMatching(pattern) });

test("downloads each clip, and keeps only the parts of one that is cut", async () => {
  expect(await run()).toEqual({ exitCode: 0 });
  expect(assets()).toEqual(bundled);
});

test("needs no network with --from, nor on any later run", async () => {
  put("my clips", published);
  expect(await run(["--from", "my clips"])).toEqual({ exitCode: 0 });
  expect(await run()).toEqual({ exitCode: 0 });
  expect(assets()).toEqual(bundled);
  expect(requests).toEqual([]);
});

test("fetches again only what is damaged, and clears out other audio", async () => {
  put("assets", { ...bundled, "two-2.mp3": "sec", "README.md": "Notes" });
  put("assets", { "stray.mp3": "a voice", "one.mp3.partial": "a who" });
  expect(await run()).toEqual({ exitCode: 0 });
  expect(requests).toEqual(["two.mp3"]);
  expect(assets()).toEqual({ ...bundled, "README.md": "Notes" });
});

test.each([
  ["a refusal", (response) => response.writeHead(404).end(), /two\.mp3.*answered 404/],
  ["other bytes", (response) => response.end("!!firstsecond"), /SHA-256 of two\.mp3/],
  ["a dropped connection", (response) => response.destroy(), /two\.mp3.*closed/],
  [
    "half a file",
    (response) =>
      response.writeHead(200, { "content-length": 13 }).write("##fi", () => response.destroy()),
    /two\.mp3.*closed/,
  ],
])("on %s it names the clip and the cause, and leaves no wrong file", async (_, fault, message) => {
  put("assets", { "two-1.mp3": "damaged" });
  faults["two.mp3"] = fault;
  expect(await run()).toEqual(failure(message));
  expect(assets()).toEqual({ "one.mp3": "a whole clip" });
});

test("refuses a cut in the wrong place", async () => {
  const miscut = { ...clips[1], parts: [{ ...clips[1].parts[0], end: 8 }] };
  expect(await run([], [miscut])).toEqual(failure(/SHA-256 of two-1\.mp3/));
  expect(assets()).toEqual({});
});

test.each([
  ["missing", {}, /one\.mp3.*no such file/],
  ["changed", { "one.mp3": "another clip" }, /SHA-256 of one\.mp3/],
])("a %s clip in the --from folder fails without a download", async (_, files, message) => {
  put("copy", files);
  expect(await run(["--from", "copy"])).toEqual(failure(message));
  expect(assets()).toEqual({});
  expect(requests).toEqual([]);
});

test.each([
  [["--form", "copy"], /--form/],
  [["--from"], /argument missing/],
  [["copy"], /Unexpected argument/],
  [["--from", "assets"], /own recitations folder/],
])("%j is refused before anything changes", async (args, message) => {
  put("assets", published);
  expect(await run(args)).toEqual(failure(message));
  expect(assets()).toEqual(published);
  expect(requests).toEqual([]);
});
