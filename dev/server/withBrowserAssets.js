const path = require("node:path");

const sirv = require("sirv");

const DIRECTORY_BY_PREFIX = {
  "/skins": path.join(__dirname, "../../assets/skins"),
  "/maplibre": path.join(path.dirname(require.resolve("maplibre-gl/package.json")), "dist"),
};

/**
 * Wraps an HTTP middleware so that it also serves the files that the browser preview loads by URL:
 * the sprites and glyphs that a phone reads from its bundle, and maplibre-gl's worker.
 */
function withBrowserAssets(middleware) {
  const mounts = Object.entries(DIRECTORY_BY_PREFIX).map(([prefix, directory]) => ({
    prefix,
    serveFile: sirv(directory, { dev: true, etag: true }),
  }));

  return (request, response, next) => {
    const mount = mounts.find(({ prefix }) => request.url.startsWith(`${prefix}/`));
    if (!mount) return middleware(request, response, next);
    request.url = request.url.slice(mount.prefix.length);
    return mount.serveFile(request, response);
  };
}

module.exports = { withBrowserAssets };
