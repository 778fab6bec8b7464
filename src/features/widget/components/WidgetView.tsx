import { Image } from "expo-image";
import { StyleSheet, Text, View } from "react-native";

import { FONT_FAMILIES, RADII } from "@/src/constant/theme";
import widgetConfig from "@/src/constant/widget.json";
import type {
  WidgetContent,
  WidgetMapContent,
  WidgetMessageContent,
  WidgetSize,
} from "@/src/services/types/homeWidget.types";

interface Props<Content = WidgetContent> {
  content: Content;
  size: WidgetSize;
}

function MapContent({ content, size }: Props<WidgetMapContent>) {
  const { surfaceColor: backgroundColor, textColor: color, borderColor, borderWidth } = content;
  const isSmall = size === "small";

  return (
    <View style={[styles.map, { alignItems: isSmall ? "flex-start" : "flex-end" }]}>
      {/* Without a cache, erasing the widget's data leaves no copy of the image. */}
      <Image
        source={content.imageUris[size]}
        cachePolicy="none"
        alt=""
        style={StyleSheet.absoluteFill}
      />
      {content.areaName !== "" && (
        <View style={[styles.areaPill, { backgroundColor, borderColor, borderWidth }]}>
          <Text allowFontScaling={false} numberOfLines={1} style={[styles.areaName, { color }]}>
            {content.areaName}
          </Text>
        </View>
      )}
      <View style={[isSmall ? styles.smallStrip : styles.mediumStrip, { backgroundColor }]}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.attribution, { color, fontSize: isSmall ? 8 : 10 }]}
        >
          {content.attribution}
        </Text>
      </View>
    </View>
  );
}

function MessageContent({ content, size }: Props<WidgetMessageContent>) {
  const isSmall = size === "small";

  return (
    <View style={isSmall ? styles.smallMessage : styles.mediumMessage}>
      <Image
        source={require("@/assets/icons/widget-icon.png")}
        alt=""
        style={isSmall ? styles.smallIcon : styles.mediumIcon}
      />
      <View style={styles.messageText}>
        <Text
          allowFontScaling={false}
          style={[styles.title, { color: content.textColor, fontSize: isSmall ? 15 : 19 }]}
        >
          {content.title}
        </Text>
        <Text
          allowFontScaling={false}
          style={[
            styles.message,
            { color: content.secondaryTextColor, fontSize: isSmall ? 12 : 14 },
          ]}
        >
          {content.message}
        </Text>
      </View>
    </View>
  );
}

/** Draws in the app what the native layouts in `src/services/native/widget/` draw on a phone. */
export function WidgetView({ content, size }: Props) {
  const { width, height } = widgetConfig.imageSizes[size];
  const label =
    content.kind === "map" ? content.accessibilityLabel : `${content.title} ${content.message}`;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID={`widget-${size}`}
      style={[styles.widget, { width, height, backgroundColor: content.surfaceColor }]}
    >
      {content.kind === "map" ? (
        <MapContent content={content} size={size} />
      ) : (
        <MessageContent content={content} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { maxWidth: "100%", borderRadius: 22, overflow: "hidden" },
  map: { flex: 1, padding: 10 },
  areaPill: {
    maxWidth: "100%",
    paddingHorizontal: 11,
    paddingVertical: 5,
    borderRadius: RADII.pill,
  },
  areaName: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 13, lineHeight: 17 },
  smallStrip: { position: "absolute", left: 0, right: 0, bottom: 0, paddingVertical: 2 },
  mediumStrip: {
    position: "absolute",
    right: 0,
    bottom: 0,
    paddingVertical: 2,
    paddingLeft: 8,
    paddingRight: 18,
    borderTopLeftRadius: 8,
  },
  attribution: { fontFamily: FONT_FAMILIES.semiBold, lineHeight: 14, textAlign: "center" },
  smallMessage: { flex: 1, justifyContent: "space-between", padding: 14 },
  mediumMessage: { flex: 1, flexDirection: "row", alignItems: "center", gap: 16, padding: 20 },
  smallIcon: { width: 52, height: 52 },
  mediumIcon: { width: 88, height: 88 },
  messageText: { flexShrink: 1, gap: 3 },
  title: { fontFamily: FONT_FAMILIES.extraBold },
  message: { fontFamily: FONT_FAMILIES.medium },
});
