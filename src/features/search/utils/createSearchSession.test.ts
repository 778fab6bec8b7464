import { createSearchSession } from "./createSearchSession";

const CENTER = { lat: 43.73, lon: 7.42 };

function createResults(...names) {
  return { places: names.map((name) => ({ name })), order: "relevance", isLimited: false };
}

function createFixture() {
  const searches = [];
  const searchPlaces = (query, options) =>
    new Promise((resolve, reject) => searches.push({ query, ...options, resolve, reject }));
  return { searches, session: createSearchSession({ searchPlaces }, () => ({ center: CENTER })) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the search starts 350 ms after the last keystroke", () => {
  const { searches, session } = createFixture();

  session.changeText("ca");
  jest.advanceTimersByTime(349);
  session.changeText(" cas ");
  jest.advanceTimersByTime(349);
  expect(searches).toEqual([]);

  jest.advanceTimersByTime(1);
  expect(searches.map((search) => search.query)).toEqual([{ text: "cas", center: CENTER }]);
});

test.each(["c", " c  ", "🍕"])("%j is too short to search for", (text) => {
  const { searches, session } = createFixture();

  session.submitText(text);

  expect(searches).toEqual([]);
  expect(session.getState().status).toBe("idle");
});

test("text is truncated to 100 characters", () => {
  const { searches, session } = createFixture();

  session.submitText("a".repeat(101));

  expect(searches[0].query.text).toHaveLength(100);
});

test("submitText replaces the debounced search", () => {
  const { searches, session } = createFixture();

  session.changeText("casino");
  session.submitText("casino");
  jest.runAllTimers();

  expect(searches).toHaveLength(1);
});

test("a new text aborts the running search", () => {
  const { searches, session } = createFixture();

  session.submitText("cas");
  session.changeText("casino");

  expect(searches[0].signal.aborted).toBe(true);
});

test.each([
  ["result", (search) => search.resolve(createResults("Old"))],
  ["partial result", (search) => search.onPartialResults(createResults("Old"))],
  ["error", (search) => search.reject(new Error("aborted"))],
])("a late %s does not replace a newer result", async (_description, settleSearch) => {
  const { searches, session } = createFixture();
  session.submitText("old");
  session.submitText("new");
  searches[1].resolve(createResults("New"));
  await jest.runAllTimersAsync();

  settleSearch(searches[0]);
  await jest.runAllTimersAsync();

  expect(session.getState()).toMatchObject({ status: "ready", results: createResults("New") });
});

test("partial results are published while the search runs", () => {
  const { searches, session } = createFixture();
  session.submitText("casino");

  searches[0].onPartialResults(createResults("Casino"));

  expect(session.getState()).toMatchObject({
    status: "searching",
    results: createResults("Casino"),
  });
});

test("clearing the text discards the results", async () => {
  const { searches, session } = createFixture();
  session.submitText("casino");
  searches[0].resolve(createResults("Casino"));
  await jest.runAllTimersAsync();

  session.changeText("");

  expect(session.getState()).toMatchObject({ status: "idle", results: null });
});

test("a rejected search sets the failed status", async () => {
  const { searches, session } = createFixture();
  session.submitText("casino");

  searches[0].reject(new Error("corrupt tile"));
  await jest.runAllTimersAsync();

  expect(session.getState().status).toBe("failed");
});
