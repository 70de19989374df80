import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { createExpoFiles } from "./files";

// expo-file-system itself runs, on the preset's in-memory disk.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const WITH_BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf, 0x7b, 0x7d];
const files = createExpoFiles();

async function put(...path) {
  const file = new File(...path);
  file.create({ intermediates: true, overwrite: true });
  await file.write(Uint8Array.from(WITH_BYTE_ORDER_MARK));
  return file.uri;
}

/** Makes the copies that each platform's picker makes, and returns their addresses. */
function offerFile() {
  const copies = [];
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
    if (Platform.OS === "ios") copies.push(await put("file:///mock/tmp/Inbox/backup.json"));
    if (copyToCacheDirectory) copies.push(await put(Paths.cache, "DocumentPicker", "1.json"));
    return { canceled: false, assets: [{ uri: copies.at(-1) }] };
  });
  return copies;
}

afterEach(() => jest.restoreAllMocks());

test("the whole text is written, over any earlier one, before the sheet opens", async () => {
  const seen = [];
  shareAsync.mockImplementation(async (uri) => seen.push(new File(uri).textSync()));
  await files.share("wafa.json", "application/json", "an earlier, longer export");
  await files.share("wafa.json", "application/json", "وفاء");
  expect(seen).toEqual(["an earlier, longer export", "وفاء"]);
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/wafa\.json$/), {
    mimeType: "application/json",
  });
});

test("a failed write shares nothing", async () => {
  shareAsync.mockClear();
  jest.spyOn(File.prototype, "write").mockRejectedValue(new Error("disk full"));
  await expect(files.share("wafa.json", "application/json", "{}")).rejects.toThrow("disk full");
  expect(shareAsync).not.toHaveBeenCalled();
});

test("any type can be picked, and its size is known without reading it", async () => {
  offerFile();
  const bytes = jest.spyOn(File.prototype, "bytes");
  const picked = await files.pick();
  expect(getDocumentAsync.mock.lastCall[0].type).toBe("*/*");
  expect(picked.size).toBe(5);
  expect(bytes).not.toHaveBeenCalled();
  expect([...(await picked.read())]).toEqual(WITH_BYTE_ORDER_MARK);
});

test("cancelling the picker gives null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick()).toBeNull();
});

test("clearing removes every copy and nothing else, and can be repeated", async () => {
  const font = await put(Paths.cache, "font.ttf");
  const copies = offerFile();
  await files.pick();
  await files.share("zakat.ics", "text/calendar", "BEGIN:VCALENDAR");
  const everything = [font, ...copies, shareAsync.mock.lastCall[0]];

  await files.clearCopies();
  await files.clearCopies();
  expect(everything.filter((uri) => new File(uri).exists)).toEqual([font]);
});
