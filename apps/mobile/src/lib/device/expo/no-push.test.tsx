/** Starts the Notifier on the real expo-notifications, and counts its requests for a push token. */
async function tokenRequestsAtStart(storedRegistration) {
  jest.resetModules();
  const getDevicePushTokenAsync = jest.fn(() => new Promise(() => {}));
  const nativeModule = {
    addListener: () => ({ remove() {} }),
    getDevicePushTokenAsync,
    getRegistrationInfoAsync: async () => storedRegistration,
  };
  jest.doMock("expo", () => ({
    ...jest.requireActual("expo"),
    isRunningInExpoGo: () => false,
    requireNativeModule: () => nativeModule,
  }));

  jest.requireActual("./notifier").createExpoNotifier();
  await new Promise((resolve) => setTimeout(resolve));
  return getDevicePushTokenAsync.mock.calls.length;
}

test("the library's push code stays dormant, since nothing ever registers", async () => {
  expect(await tokenRequestsAtStart(null)).toBe(0);
  // A registered app would ask, which shows that the count above could have been higher.
  expect(await tokenRequestsAtStart('{"isEnabled":true}')).toBe(1);
}, 60_000);
