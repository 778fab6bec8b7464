import * as flagModule from "country-flag-icons/string/1x1";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import { Icon } from "@/src/components/common/Icon";

const FLAGS_BY_CODE: Partial<Record<string, string>> = flagModule;

interface Props {
  code: string;
  size: number;
}

/** A round flag, or a globe for a `code` that has none. */
export function CountryFlag({ code, size }: Props) {
  const flagXml = FLAGS_BY_CODE[code];
  if (!flagXml) return <Icon name="earth" size={size} />;

  return (
    <View style={{ borderRadius: size / 2, overflow: "hidden" }}>
      <SvgXml xml={flagXml} width={size} height={size} />
    </View>
  );
}
