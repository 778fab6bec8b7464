import path from "node:path";

/** A face of an `@expo-google-fonts` package. */
export interface FontFace {
  packageName: string;
  /** The file's base name, e.g. "Nunito_800ExtraBold". Also the glyph stack and family name. */
  name: string;
}

export function createFontFace(packageName: string, name: string): FontFace {
  return { packageName, name };
}

export function getFontPath({ packageName, name }: FontFace): string {
  const packageDirectory = path.dirname(
    require.resolve(`@expo-google-fonts/${packageName}/package.json`),
  );
  const variant = name.slice(name.indexOf("_") + 1);
  return path.join(packageDirectory, variant, `${name}.ttf`);
}
