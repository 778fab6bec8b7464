import type { CategoryGroup } from "./categories";

export interface CategoryTint {
  color: string;
  backgroundColor: string;
}

function createTints(light: [string, string], dark: [string, string]) {
  return {
    light: { color: light[0], backgroundColor: light[1] },
    dark: { color: dark[0], backgroundColor: dark[1] },
  };
}

export const CATEGORY_TINTS: Record<CategoryGroup, Record<"light" | "dark", CategoryTint>> = {
  food: createTints(["#B04A08", "#FDEEDD"], ["#FFB877", "#402A17"]),
  shopping: createTints(["#A3246C", "#FCE7F3"], ["#F9A3D1", "#421F3B"]),
  money: createTints(["#17694A", "#E1F3EA"], ["#6FDBA9", "#123A30"]),
  transport: createTints(["#0B6A9A", "#E0F2FB"], ["#7DCFF7", "#12374F"]),
  landmark: createTints(["#1A3A6B", "#E8EEF7"], ["#BCD2F7", "#243A63"]),
  nature: createTints(["#34690F", "#E9F5DD"], ["#A7DE7C", "#243B1F"]),
  health: createTints(["#9E1B32", "#FBE9EC"], ["#FF9DAC", "#431A28"]),
  lodging: createTints(["#5B3FA8", "#EDE8FB"], ["#C4B2FA", "#302A5C"]),
  service: createTints(["#0E6A6E", "#DEF3F3"], ["#79DADD", "#123B43"]),
  location: createTints(["#4B5563", "#EDF0F4"], ["#C5CFDE", "#2A3750"]),
};
