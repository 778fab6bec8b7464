import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import { Icon } from "@/src/components/common/Icon";

/** The module defines every country's flag, so the first rendered flag loads it. */
function loadFlagsByCode(): Partial<Record<string, string>> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- deferred evaluation
  return require("country-flag-icons/string/1x1");
}

interface Props {
  code: string;
  size: number;
}

/** A round flag, or a globe for a `code` that has none. */
export function CountryFlag({ code, size }: Props) {
  const flagXml = loadFlagsByCode()[code];
  if (!flagXml) return <Icon name="earth" size={size} />;

  return (
    <View style={{ borderRadius: size / 2, overflow: "hidden" }}>
      <SvgXml xml={flagXml} width={size} height={size} />
    </View>
  );
}
