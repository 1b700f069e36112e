import * as Sentry from "@sentry/react-native";
import { createCrashReporter } from "./crashReporter";

// Sentry's own code runs, so these tests read the requests that would leave the device.
jest.mock("expo-application", () => ({
  applicationId: "app.tareline",
  nativeApplicationVersion: "1.2.0",
  nativeBuildVersion: "7",
}));

// Importing Sentry starts an interval, which would delay Jest's exit.
jest.mock("@sentry/react-native", () => {
  jest.useFakeTimers();
  const sentry = jest.requireActual("@sentry/react-native");
  jest.useRealTimers();
  return sentry;
});

const DSN = "https://key@sentry.test/1";

/** Returns an error whose stack has the format of a Hermes release build. */
function buildError(message) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n    at saveItem (address at /app/main.jsbundle:1:4200)`;
  return error;
}

async function reportErrors(...errors) {
  const crashReporter = createCrashReporter(DSN);
  for (const error of errors) {
    crashReporter.reportError(error);
    await Sentry.flush();
  }
}

function listRequestBodies() {
  return fetch.mock.calls.map(([, request]) => request.body);
}

/** An envelope has three lines: its header, the item's header and the event. */
function listSentEvents() {
  return listRequestBodies().map((body) => JSON.parse(body.split("\n")[2]));
}

// Sentry reads both globals once.
beforeAll(() => {
  globalThis.fetch = jest.fn();
  ErrorUtils.setGlobalHandler(jest.fn());
});

beforeEach(() => {
  fetch.mockReset().mockImplementation(async () => new Response());
});

afterEach(async () => {
  await Sentry.close();
  Sentry.getIsolationScope().clear();
  jest.restoreAllMocks();
});

describe("createCrashReporter", () => {
  it("sends nothing without a DSN", async () => {
    jest.spyOn(console, "error").mockImplementation();

    createCrashReporter(undefined).reportError(buildError("Failed"));
    await Sentry.flush();

    expect(fetch).not.toHaveBeenCalled();
  });

  it("sends nothing until an error occurs", async () => {
    createCrashReporter(DSN);
    await Sentry.flush();

    expect(fetch).not.toHaveBeenCalled();
  });

  it("reports the error's type, its position in the bundle and the release", async () => {
    await reportErrors(buildError("Failed"));

    const frames = [{ filename: "app:///main.jsbundle", lineno: 1, colno: 4200 }];
    expect(listSentEvents()).toMatchObject([
      {
        release: "app.tareline@1.2.0+7",
        contexts: { os: { name: "ios" } },
        exception: { values: [{ type: "TypeError", stacktrace: { frames } }] },
      },
    ]);
  });

  it("reports an uncaught error as fatal", async () => {
    createCrashReporter(DSN);

    await ErrorUtils.getGlobalHandler()(buildError("Failed"), true);
    await Sentry.flush();

    expect(listSentEvents()).toMatchObject([{ level: "fatal" }]);
  });

  it.each([
    ["an error's message", buildError('Cannot save "Duplex"')],
    ["a message line that parses as a frame", buildError("Notes:\n at Duplex (Duplex.csv:10:30)")],
    ["an error's cause", new Error("Failed", { cause: new Error("Duplex") })],
    ["an error's properties", Object.assign(buildError("Failed"), { config: { data: "Duplex" } })],
    ["a thrown string", "Duplex"],
    ["a thrown record", { name: "Duplex", product: "Duplex" }],
  ])("omits user text in %s", async (_location, error) => {
    await reportErrors(error);

    expect(fetch).toHaveBeenCalledTimes(1);
    expect(listRequestBodies()[0]).not.toContain("Duplex");
  });

  it("omits the user, breadcrumbs and other data that code attaches to the scope", async () => {
    const crashReporter = createCrashReporter(DSN);
    Sentry.setUser({ email: "private@example.com" });
    Sentry.addBreadcrumb({ type: "http", data: { url: "https://api.test/catalog?q=private" } });
    Sentry.setExtra("authorization", "Bearer private");
    Sentry.setContext("request", { body: "private" });
    Sentry.setTag("trip", "private");

    crashReporter.reportError(buildError("Failed"));
    await Sentry.flush();

    expect(fetch).toHaveBeenCalledTimes(1);
    expect(listRequestBodies()[0]).not.toContain("private");
  });

  it("tells Sentry not to record the IP address", async () => {
    await reportErrors(buildError("Failed"));

    expect(listSentEvents()).toMatchObject([{ sdk: { settings: { infer_ip: "never" } } }]);
  });

  it("drops a report that cannot be delivered", async () => {
    fetch.mockRejectedValueOnce(new TypeError("Network request failed"));

    await reportErrors(new RangeError("Offline"), new SyntaxError("Online"));

    const attemptedTypes = listSentEvents().map((event) => event.exception.values[0].type);
    expect(attemptedTypes).toEqual(["RangeError", "SyntaxError"]);
  });
});
