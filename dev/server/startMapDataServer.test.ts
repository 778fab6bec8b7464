import { writeFileSync } from "node:fs";
import path from "node:path";

import { setUpTemporaryDirectories } from "@/test/support/temporaryDirectory";

import { startMapDataServer } from "./startMapDataServer";

const directory = setUpTemporaryDirectories()();
let server;

beforeAll(async () => {
  writeFileSync(path.join(directory, "manifest.json"), "{}");
  server = await startMapDataServer({ directory, port: 0 });
});

afterAll(() => server.close());

test.each([
  ["manifest.json", 200],
  ["tiles/14/1/2.pbf", 204],
  ["routing/0123456789abcdef/12/1/2.bin", 404],
])("answers %s with status %i for any origin", async (filePath, expectedStatus) => {
  const response = await fetch(`${server.url}/${filePath}`);

  expect(response.status).toBe(expectedStatus);
  expect(response.headers.get("Access-Control-Allow-Origin")).toBe("*");
});

test("rejects when the port is in use", async () => {
  await expect(startMapDataServer({ directory, port: server.port })).rejects.toMatchObject({
    code: "EADDRINUSE",
  });
});
