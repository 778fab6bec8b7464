import { HStack, Image, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  aspectRatio,
  background,
  clipped,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  resizable,
  strokeBorder,
  widgetAccentedRenderingMode,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";

import type { WidgetContent } from "../../types/homeWidget.types";

export interface IosMapWidgetProps {
  /** WidgetKit renders its placeholder without props. */
  content?: WidgetContent;
  iconUri: string;
  mapUrl: string;
}

/**
 * Babel turns this function into a string, which the widget extension evaluates with the exports
 * of @expo/ui as globals. It can use nothing else from outside its body.
 */
export function IosMapWidget(props: IosMapWidgetProps, environment: WidgetEnvironment) {
  "widget";
  const content = props.content;
  const isSmall = environment.widgetFamily === "systemSmall";
  const fillParent = frame({ minWidth: 0, maxWidth: Infinity, minHeight: 0, maxHeight: Infinity });
  const fullColor = widgetAccentedRenderingMode("fullColor");

  if (!content) {
    return (
      <ZStack modifiers={[containerBackground("gray", "widget")]}>
        <Spacer />
      </ZStack>
    );
  }
  const rootModifiers = [
    fillParent,
    containerBackground(content.surfaceColor, "widget"),
    widgetURL(props.mapUrl),
  ];

  if (content.kind === "message") {
    const iconSize = isSmall ? 52 : 88;
    const icon = (
      <Image
        uiImage={props.iconUri}
        modifiers={[resizable(), fullColor, frame({ width: iconSize, height: iconSize })]}
      />
    );
    const text = (
      <VStack alignment="leading" spacing={3} modifiers={[minimumScaleFactor(0.8)]}>
        <Text
          modifiers={[
            font({ size: isSmall ? 15 : 19, weight: "heavy", design: "rounded" }),
            foregroundStyle(content.textColor),
          ]}
        >
          {content.title}
        </Text>
        <Text
          modifiers={[
            font({ size: isSmall ? 12 : 14, weight: "medium" }),
            foregroundStyle(content.secondaryTextColor),
          ]}
        >
          {content.message}
        </Text>
      </VStack>
    );
    return (
      <ZStack modifiers={rootModifiers}>
        {isSmall ? (
          <VStack alignment="leading" spacing={0} modifiers={[padding({ all: 14 })]}>
            {icon}
            <Spacer minLength={0} />
            {text}
          </VStack>
        ) : (
          <HStack spacing={16} modifiers={[padding({ all: 20 })]}>
            {icon}
            {text}
          </HStack>
        )}
      </ZStack>
    );
  }

  // A tinted home screen draws text and its background in one color.
  const isFullColor = environment.widgetRenderingMode !== "accented";
  const surface = background(isFullColor ? content.surfaceColor : "#00000033");
  const areaName = (
    <Text
      modifiers={[
        font({ size: 13, weight: "heavy", design: "rounded" }),
        foregroundStyle(content.textColor),
        lineLimit(1),
        padding({ horizontal: 11, vertical: 5 }),
        surface,
        clipShape("capsule"),
        strokeBorder({
          color: content.borderColor,
          style: { lineWidth: content.borderWidth },
          shape: "capsule",
        }),
        padding({ all: 10 }),
      ]}
    >
      {content.areaName}
    </Text>
  );

  return (
    <ZStack
      modifiers={rootModifiers.concat([
        privacySensitive(),
        accessibilityElement("ignore"),
        accessibilityLabel(content.accessibilityLabel),
      ])}
    >
      <Image
        uiImage={isSmall ? content.imageUris.small : content.imageUris.medium}
        modifiers={[
          resizable(),
          fullColor,
          aspectRatio({ contentMode: "fill" }),
          fillParent,
          clipped(),
        ]}
      />
      <VStack
        alignment={isSmall ? "leading" : "trailing"}
        spacing={0}
        modifiers={[frame({ maxWidth: Infinity, alignment: "trailing" })]}
      >
        {content.areaName === "" ? <Spacer /> : areaName}
        <Spacer />
        <Text
          modifiers={[
            font({ size: isSmall ? 8 : 10, weight: "semibold" }),
            foregroundStyle(content.textColor),
            lineLimit(1),
            minimumScaleFactor(0.7),
            padding({ leading: isSmall ? 12 : 8, trailing: isSmall ? 12 : 18, vertical: 3 }),
            frame(isSmall ? { maxWidth: Infinity } : {}),
            surface,
          ]}
        >
          {content.attribution}
        </Text>
      </VStack>
    </ZStack>
  );
}
