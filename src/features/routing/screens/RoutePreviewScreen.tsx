import { useLocalSearchParams } from "expo-router";

import { InvalidLinkSheet } from "@/src/features/place/components/InvalidLinkSheet";
import { usePlaceTarget } from "@/src/features/place/hooks/usePlaceTarget";
import { parseOriginParams } from "@/src/features/place/utils/placeParams";

import { RoutePreview } from "../components/RoutePreview";
import type { NavigationProps } from "../types/routePreview.types";

export function RoutePreviewScreen(navigationProps: NavigationProps) {
  const target = usePlaceTarget();
  const initialMapOrigin = parseOriginParams(useLocalSearchParams());

  if (!target) return <InvalidLinkSheet />;
  return <RoutePreview target={target} initialMapOrigin={initialMapOrigin} {...navigationProps} />;
}
