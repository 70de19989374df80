import { firstRunLanguage } from "./settings";

test("the first run is in Arabic, unless the device's first language is English", () => {
  expect(["en", "ar", "fr", null].map(firstRunLanguage)).toEqual(["en", "ar", "ar", "ar"]);
});
