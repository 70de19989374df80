import { readFileSync, statSync } from "node:fs";
import path from "node:path";

// Reads what `expo export` wrote, and fails unless the phone bundles are fit to ship.

const ROOT = path.resolve(__dirname, "../../..");
const DIST = path.resolve(__dirname, "../dist");
const MAX_BYTECODE_BYTES = 6_000_000;
const FONTS = [
  "Amiri_400Regular",
  "IBMPlexSansArabic_400Regular",
  "IBMPlexSansArabic_500Medium",
  "IBMPlexSansArabic_700Bold",
  "Ionicons",
];
const NOT_FOR_PHONES = /^\/?(dev|apps\/mobile\/(test|scripts))\/|^\/?apps\/.*\.test\.tsx?$/;

function read<Contents>(file: string): Contents {
  return JSON.parse(readFileSync(path.join(DIST, file), "utf8")) as Contents;
}

const problems: string[] = [];

function refuseStrays(files: readonly string[]): void {
  for (const file of files) if (NOT_FOR_PHONES.test(file)) problems.push(`${file} is bundled`);
}

const { fileMetadata } = read<{ fileMetadata: Record<"android" | "ios", { bundle: string }> }>(
  "metadata.json",
);
for (const platform of ["android", "ios"] as const) {
  const { bundle } = fileMetadata[platform];
  const { sources } = read<{ sources: string[] }>(`${bundle}.map`);
  // Were paths written some other way, the search for strays would pass without looking.
  if (!sources.includes("/apps/mobile/index.ts"))
    problems.push(`${platform}: the entry is not among its sources`);
  refuseStrays(sources);

  const { size } = statSync(path.join(DIST, bundle));
  const bytecode = bundle.endsWith(".hbc");
  if (bytecode && size >= MAX_BYTECODE_BYTES)
    problems.push(`${platform}: the bytecode is 6 MB or more`);
  console.log(
    `${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of ${bytecode ? "Hermes bytecode" : "JavaScript"}`,
  );
}

const assets = Object.values(
  read<Record<string, { name: string; type: string; files: string[] }>>("assetmap.json"),
);
refuseStrays(
  assets
    .flatMap(({ files }) => files)
    .map((file) => path.relative(ROOT, file).replaceAll(path.sep, "/")),
);
const fonts = assets.filter(({ type }) => type === "ttf" || type === "otf").map(({ name }) => name);
if (fonts.sort().join() !== FONTS.join()) problems.push(`The fonts are ${fonts.join(", ")}`);
console.log(
  `${fonts.length} fonts, ${assets.filter(({ type }) => type === "mp3").length} recordings`,
);

console.log(problems.join("\n") || "Nothing from dev/ or test/ is in either bundle.");
process.exitCode = problems.length > 0 ? 1 : 0;
