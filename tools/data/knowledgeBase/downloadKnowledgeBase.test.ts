import { startMockWikibase } from "@/test/support/startMockWikibase";
import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";

import { downloadKnowledgeBase } from "./downloadKnowledgeBase";

const createDirectory = setUpTemporaryDirectories();

const JPEG_BYTES = Buffer.of(255, 216, 255, 224);
const CASTLE_FILE = {
  bytes: JPEG_BYTES,
  artistHtml: '<a href="//x">Ann &amp; Bo</a>\n',
  license: "CC BY-SA 4.0",
};
const DATA = {
  entities: {
    Q1: { description: "castle in Ashby", images: [{ fileName: "Old_castle & moat.jpg" }] },
    Q2: { description: "museum" },
    Q3: { redirectsTo: "Q2" },
    Q4: { description: "tower", images: [{ fileName: "Unlicensed.jpg" }] },
    Q5: {
      images: [
        { fileName: "Unlicensed.jpg" },
        { fileName: "Old castle & moat.jpg", rank: "preferred" },
      ],
    },
  },
  files: { "Old castle & moat.jpg": CASTLE_FILE, "Unlicensed.jpg": { bytes: JPEG_BYTES } },
};
const MANY_IDS = Array.from({ length: 120 }, (_, index) => `Q${100 + index}`);

let wikibase;
let options;

beforeEach(async () => {
  wikibase = await startMockWikibase(DATA);
  options = {
    apiUrl: wikibase.apiUrl,
    contact: "maps@example.org",
    cacheDirectory: createDirectory(),
    reportProgress: jest.fn(),
    wait: jest.fn(async () => undefined),
  };
});
afterEach(() => wikibase.close());

async function downloadEntry(kbId) {
  return (await downloadKnowledgeBase([kbId], options))(kbId);
}

function getBatchSizes() {
  return wikibase.requests.map(({ url }) => url.searchParams.get("ids").split("|").length);
}

function failFirstRequest(response) {
  wikibase.intercept = () => (wikibase.requests.length === 1 ? response : undefined);
}

describe("entries", () => {
  it("hold the description, and the thumbnail with its author as text and its license", async () => {
    expect(await downloadEntry("Q1")).toEqual({
      kbId: "Q1",
      description: "Castle in Ashby",
      thumbnail: {
        bytes: JPEG_BYTES,
        mimeType: "image/jpeg",
        author: "Ann & Bo",
        license: "CC BY-SA 4.0",
      },
    });
  });

  it("follow a redirect", async () => {
    expect(await downloadEntry("Q3")).toEqual({ kbId: "Q3", description: "Museum" });
  });

  it("are null for a missing entity", async () => {
    expect(await downloadEntry("Q99")).toBeNull();
  });

  it("leave out an image without a license", async () => {
    expect(await downloadEntry("Q4")).toEqual({ kbId: "Q4", description: "Tower" });
  });

  it("use the preferred image", async () => {
    expect((await downloadEntry("Q5")).thumbnail.author).toBe("Ann & Bo");
  });

  it("are downloaded despite an id that fails its whole batch", async () => {
    const readEntry = await downloadKnowledgeBase(["Q99999999999", "Q2"], options);
    expect(readEntry("Q2").description).toBe("Museum");
  });

  it.each([
    ["is missing", { status: 404 }],
    ["is an HTML page", { headers: { "Content-Type": "text/html" }, body: "<html>" }],
    ["is too large", { headers: { "Content-Type": "image/png" }, body: Buffer.alloc(500_000) }],
  ])("keep the description when the thumbnail %s", async (_description, response) => {
    wikibase.intercept = (url) => (url.pathname.startsWith("/thumb/") ? response : undefined);
    expect(await downloadEntry("Q1")).toEqual({ kbId: "Q1", description: "Castle in Ashby" });
  });
});

describe("requests", () => {
  it("ask for at most 50 entities", async () => {
    await downloadKnowledgeBase(MANY_IDS, options);
    expect(getBatchSizes()).toEqual([50, 50, 20]);
  });

  it("name the tool and its operator", async () => {
    await downloadEntry("Q1");
    const userAgents = new Set(wikibase.requests.map(({ headers }) => headers["user-agent"]));
    expect([...userAgents]).toEqual(["WanderglyphDataBuildBot/1.0 (maps@example.org)"]);
  });

  it("set maxlag", async () => {
    await downloadEntry("Q2");
    expect(wikibase.requests[0].url.searchParams.get("maxlag")).toBe("5");
  });

  it.each([
    [
      "a maxlag error",
      { headers: { "Retry-After": "7" }, body: '{"error":{"code":"maxlag"}}' },
      7000,
    ],
    ["HTTP 429", { status: 429, headers: { "Retry-After": "30" } }, 30_000],
    [
      "a Retry-After date in the past",
      { status: 503, headers: { "Retry-After": new Date(0).toUTCString() } },
      0,
    ],
    ["HTTP 500 without Retry-After", { status: 500 }, 5000],
  ])("are repeated after %s", async (_description, response, expectedDelayMs) => {
    failFirstRequest(response);
    expect((await downloadEntry("Q2")).description).toBe("Museum");
    expect(options.wait.mock.calls).toEqual([[expectedDelayMs]]);
  });

  it.each([
    [{ status: 503 }, "HTTP 503"],
    [{ status: 403 }, "HTTP 403"],
    [{ status: 429, headers: { "Retry-After": "86400" } }, "asks for a pause of 86400 s"],
    [{ body: "<html>" }, "expected the address of a Wikibase api.php"],
    [{ body: '{"error":{"code":"badvalue"}}' }, 'API error "badvalue"'],
  ])("fail with the cause when the answer stays %j", async (response, expectedMessage) => {
    wikibase.intercept = () => response;
    await expect(downloadEntry("Q2")).rejects.toThrow(expectedMessage);
  });
});

describe("a rerun", () => {
  it("makes no request when the first run was complete", async () => {
    await downloadKnowledgeBase(["Q1", "Q4", "Q99"], options);
    wikibase.requests.length = 0;
    await downloadKnowledgeBase(["Q1", "Q4", "Q99"], options);
    expect(wikibase.requests).toEqual([]);
  });

  it("resumes after the last complete batch", async () => {
    wikibase.intercept = () => (wikibase.requests.length === 2 ? { status: 403 } : undefined);
    await expect(downloadKnowledgeBase(MANY_IDS, options)).rejects.toThrow("A rerun resumes");
    await downloadKnowledgeBase(MANY_IDS, options);
    expect(getBatchSizes()).toEqual([50, 50, 50, 20]);
  });

  it("downloads a thumbnail that failed", async () => {
    wikibase.intercept = (url) =>
      url.pathname.startsWith("/thumb/") ? { status: 503 } : undefined;
    await downloadEntry("Q1");
    wikibase.intercept = () => undefined;
    expect((await downloadEntry("Q1")).thumbnail.bytes).toEqual(JPEG_BYTES);
  });
});
