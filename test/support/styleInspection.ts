import reference from "@maplibre/maplibre-gl-style-spec/src/reference/v8.json";

/** The MapLibre Native releases that @maplibre/maplibre-react-native 11.5.1 pins. */
const NATIVE_VERSIONS = { android: "13.6.1", ios: "6.31.0" };
const FEATURE_OPERATORS = ["get", "has", "id", "geometry-type", "feature-state"];
const ROOT_KEYS = ["version", "name", "sprite", "glyphs", "light", "sources", "layers"];

/** `support` maps each platform to its first release with the feature, or to an issue's URL. */
function isSupported(support) {
  return Object.entries(NATIVE_VERSIONS).every(([platform, pinnedVersion]) => {
    const firstVersion = support?.[platform] ?? "";
    const order = firstVersion.localeCompare(pinnedVersion, "en", { numeric: true });
    return /^\d/.test(firstVersion) && order <= 0;
  });
}

function listOperators(value) {
  if (!Array.isArray(value) || !reference.expression_name.values[value[0]]) return [];
  const [operator, ...operands] = value;
  // The labels of a match are data, also when they are arrays.
  const isLabel = (index) => operator === "match" && index % 2 === 1 && index < operands.length - 1;
  return [operator, ...operands.filter((_, index) => !isLabel(index)).flatMap(listOperators)];
}

function findOperatorViolations(value) {
  return listOperators(value).filter(
    (operator) =>
      !isSupported(
        reference.expression_name.values[operator]["sdk-support"]["basic functionality"],
      ),
  );
}

function findPropertyViolations(layer, group) {
  return Object.entries(layer[group] ?? {}).flatMap(([name, value]) => {
    const support = reference[`${group}_${layer.type}`][name]["sdk-support"];
    const isDataDriven = listOperators(value).some((operator) =>
      FEATURE_OPERATORS.includes(operator),
    );
    if (!isSupported(support["basic functionality"])) return [name];
    if (isDataDriven && !isSupported(support["data-driven styling"]))
      return [`data-driven ${name}`];
    return findOperatorViolations(value);
  });
}

/** Returns the properties and operators of `style` that the pinned MapLibre Native lacks. */
export function findNativeViolations(style) {
  const layerViolations = style.layers.flatMap((layer) =>
    [
      ...findPropertyViolations(layer, "layout"),
      ...findPropertyViolations(layer, "paint"),
      ...findOperatorViolations(layer.filter),
    ].map((violation) => `${layer.id}: ${violation}`),
  );
  return [...Object.keys(style).filter((key) => !ROOT_KEYS.includes(key)), ...layerViolations];
}

function listOutputs(value) {
  if (typeof value === "string") return [value];
  const [operator, ...operands] = value;
  const isLast = (index) => index === operands.length - 1;
  const isOutput = {
    case: (index) => index % 2 === 1 || isLast(index),
    match: (index) => (index > 0 && index % 2 === 0) || isLast(index),
    step: (index) => index % 2 === 1,
  }[operator];
  if (!isOutput) throw new Error(`Cannot list the sprites of a "${operator}" expression`);
  return operands.filter((_, index) => isOutput(index)).flatMap(listOutputs);
}

/** Returns every sprite name that a layer of `style` can request. */
export function listSpriteNames(style) {
  return style.layers
    .flatMap((layer) => Object.entries({ ...layer.layout, ...layer.paint }))
    .filter(([name]) => name === "icon-image" || name.endsWith("-pattern"))
    .flatMap(([, value]) => listOutputs(value));
}
