import {
  type ColorProp,
  FlexWidget,
  ImageWidget,
  type ImageWidgetSource,
  OverlapWidget,
  TextWidget,
} from "react-native-android-widget";

import widgetConfig from "@/src/constant/widget.json";

import type {
  WidgetContent,
  WidgetMapContent,
  WidgetMessageContent,
} from "../../types/homeWidget.types";

/** A widget can be resized, so its proportions select the layout. */
const MIN_MEDIUM_ASPECT_RATIO = 1.35;
const FILL_PARENT = { width: "match_parent", height: "match_parent" } as const;

interface Props<Content = WidgetContent> {
  content: Content;
  /** In density-independent pixels. */
  width: number;
  height: number;
}

const isSmallWidget = ({ width, height }: Props) => width / height < MIN_MEDIUM_ASPECT_RATIO;

function MapContent(props: Props<WidgetMapContent>) {
  const { content } = props;
  const isSmall = isSmallWidget(props);
  const size = isSmall ? "small" : "medium";
  const color = content.textColor as ColorProp;
  const backgroundColor = content.surfaceColor as ColorProp;
  // The library stretches the bitmap to `imageWidth` by `imageHeight` before it crops it.
  const image = widgetConfig.imageSizes[size];
  const scale = Math.max(1, props.width / image.width, props.height / image.height);

  return (
    <OverlapWidget style={FILL_PARENT}>
      <ImageWidget
        // The library decodes file:// URIs, which its type omits.
        image={content.imageUris[size] as ImageWidgetSource}
        imageWidth={image.width * scale}
        imageHeight={image.height * scale}
        resizeMode="cover"
        style={FILL_PARENT}
      />
      <FlexWidget style={{ ...FILL_PARENT, alignItems: isSmall ? "flex-start" : "flex-end" }}>
        {content.areaName !== "" && (
          <TextWidget
            text={content.areaName}
            maxLines={1}
            truncate="END"
            allowFontScaling={false}
            style={{
              margin: 10,
              paddingHorizontal: 11,
              paddingVertical: 5,
              borderRadius: 16,
              borderWidth: content.borderWidth,
              borderColor: content.borderColor as ColorProp,
              fontSize: 13,
              fontWeight: "800",
              color,
              backgroundColor,
            }}
          />
        )}
        <FlexWidget style={{ flex: 1 }} />
        <TextWidget
          text={content.attribution}
          maxLines={isSmall ? 2 : 1}
          allowFontScaling={false}
          style={{
            width: isSmall ? "match_parent" : "wrap_content",
            paddingLeft: 8,
            paddingRight: isSmall ? 8 : 18,
            paddingVertical: 3,
            borderTopLeftRadius: isSmall ? 0 : 8,
            fontSize: isSmall ? 8 : 10,
            fontWeight: "600",
            textAlign: "center",
            color,
            backgroundColor,
          }}
        />
      </FlexWidget>
    </OverlapWidget>
  );
}

function MessageContent(props: Props<WidgetMessageContent>) {
  const { content } = props;
  const isSmall = isSmallWidget(props);
  const iconSize = isSmall ? 52 : 88;

  return (
    <FlexWidget
      style={{
        ...FILL_PARENT,
        flexDirection: isSmall ? "column" : "row",
        alignItems: isSmall ? "flex-start" : "center",
        justifyContent: isSmall ? "space-between" : "flex-start",
        padding: isSmall ? 14 : 20,
      }}
    >
      <ImageWidget
        image={require("@/assets/icons/widget-icon.png")}
        imageWidth={iconSize}
        imageHeight={iconSize}
      />
      <FlexWidget style={{ width: "match_parent", marginLeft: isSmall ? 0 : 16 }}>
        <TextWidget
          text={content.title}
          allowFontScaling={false}
          style={{
            marginBottom: 3,
            fontSize: isSmall ? 15 : 19,
            fontWeight: "800",
            color: content.textColor as ColorProp,
          }}
        />
        <TextWidget
          text={content.message}
          allowFontScaling={false}
          style={{ fontSize: isSmall ? 12 : 14, color: content.secondaryTextColor as ColorProp }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

/** The library calls these components as plain functions, so they can use no hooks. */
export function AndroidMapWidget({ content, width, height }: Props) {
  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: widgetConfig.mapUrl }}
      accessibilityLabel={
        content.kind === "map" ? content.accessibilityLabel : `${content.title} ${content.message}`
      }
      style={{
        ...FILL_PARENT,
        borderRadius: 22,
        overflow: "hidden",
        backgroundColor: content.surfaceColor as ColorProp,
      }}
    >
      {content.kind === "map" ? (
        <MapContent content={content} width={width} height={height} />
      ) : (
        <MessageContent content={content} width={width} height={height} />
      )}
    </OverlapWidget>
  );
}
