import which from "which";

const EXECUTABLE_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

function findChromiumPath(): string {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  for (const name of names) {
    const executablePath = which.sync(name, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(`Chromium was not found; install it or set CHROMIUM_PATH. Tried: ${names}`);
}

/** Returns Playwright launch options for the installed Chromium, with WebGL in software. */
export function getChromiumLaunchOptions() {
  return {
    executablePath: findChromiumPath(),
    args: ["--use-angle=swiftshader", "--enable-unsafe-swiftshader"],
  };
}
