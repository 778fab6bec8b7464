import { once } from "node:events";
import { createServer } from "node:http";

const MAX_BATCH_SIZE = 50;
const MAX_ITEM_NUMBER = 2 ** 31 - 1;

function describeEntity(id, { description, images = [] }) {
  const statements = images.map(({ fileName, rank = "normal" }) => ({
    rank,
    mainsnak: {
      snaktype: "value",
      property: "P18",
      datavalue: { type: "string", value: fileName },
    },
  }));
  return {
    id,
    type: "item",
    descriptions: description ? { en: { language: "en", value: description } } : [],
    claims: statements.length > 0 ? { P18: statements } : [],
  };
}

function getEntities(ids, entities) {
  if (ids.length > MAX_BATCH_SIZE)
    return { error: { code: "toomanyvalues", info: "The limit is 50." } };
  const badId = ids.find((id) => Number(id.slice(1)) > MAX_ITEM_NUMBER);
  if (badId)
    return { error: { code: "no-such-entity", id: badId, info: "Could not find an entity." } };

  const entries = ids.map((id) => {
    const entity = entities[id];
    if (!entity) return [id, { id, missing: "" }];
    const to = entity.redirectsTo;
    if (to) return [id, { redirects: { from: id, to }, ...describeEntity(to, entities[to]) }];
    return [id, describeEntity(id, entity)];
  });
  return { entities: Object.fromEntries(entries), success: 1 };
}

function getImageInfos(titles, files, origin) {
  const changes = titles.map((from) => ({ from, to: from.replaceAll("_", " ") }));
  const pages = changes.map(({ to: title }, index) => {
    const fileName = title.replace("File:", "");
    const file = files[fileName];
    // A file of the shared repository has no local page, so it is "missing" and still has its info.
    const page = { ns: 6, title, missing: "", imagerepository: file ? "shared" : "" };
    if (!file) return [-1 - index, page];
    const extmetadata = {
      Artist: file.artistHtml && { value: file.artistHtml },
      LicenseShortName: file.license && { value: file.license },
    };
    const thumburl = `${origin}/thumb/${encodeURIComponent(fileName)}`;
    return [-1 - index, { ...page, imageinfo: [{ thumburl, extmetadata }] }];
  });
  const normalized = changes.filter(({ from, to }) => from !== to);
  return { batchcomplete: "", query: { normalized, pages: Object.fromEntries(pages) } };
}

/**
 * Serves `wbgetentities`, `prop=imageinfo` and thumbnails on the loopback interface. Set
 * `intercept` to a function that returns `{status, headers, body}` to replace a response.
 */
export async function startMockWikibase({ entities = {}, files = {} }) {
  function createResponse(url) {
    if (url.pathname.startsWith("/thumb/")) {
      const { bytes } = files[decodeURIComponent(url.pathname.slice("/thumb/".length))];
      return { headers: { "Content-Type": "image/jpeg" }, body: bytes };
    }
    const getValues = (key) => url.searchParams.get(key).split("|");
    const result =
      url.searchParams.get("action") === "wbgetentities"
        ? getEntities(getValues("ids"), entities)
        : getImageInfos(getValues("titles"), files, url.origin);
    return { headers: { "Content-Type": "application/json" }, body: JSON.stringify(result) };
  }

  const server = createServer((request, response) => {
    const url = new URL(request.url, mock.apiUrl);
    mock.requests.push({ url, headers: request.headers });
    const { status = 200, headers, body } = mock.intercept(url) ?? createResponse(url);
    response.writeHead(status, headers).end(body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const mock = {
    apiUrl: `http://127.0.0.1:${server.address().port}/w/api.php`,
    requests: [],
    intercept: (_url) => undefined,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return mock;
}
