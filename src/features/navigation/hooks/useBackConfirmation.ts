import { requestConfirmation } from "@/src/components/common/confirmation";
import { useAndroidBackButton } from "@/src/hooks/useAndroidBackButton";

import { useNavigationController } from "./useNavigationController";
import { NAVIGATION_STRINGS } from "../constants/strings";
import { isGuiding } from "../guidance/session";
import type { NavigationController } from "../types/navigation.types";

async function confirmEnd({ trip, session, endNavigation }: NavigationController): Promise<void> {
  const destinationName = trip.getState()?.destination.name ?? "";
  const isConfirmed =
    !isGuiding(session.getState()) ||
    (await requestConfirmation({
      title: NAVIGATION_STRINGS.confirmEndTitle,
      message: NAVIGATION_STRINGS.formatConfirmEndMessage(destinationName),
      confirmLabel: NAVIGATION_STRINGS.confirmEnd,
      cancelLabel: NAVIGATION_STRINGS.confirmEndCancel,
      icon: "navigate",
      isDestructive: true,
    }));
  if (isConfirmed) endNavigation();
}

/** Makes Android's back button end the navigation, after a confirmation while guiding. */
export function useBackConfirmation(): void {
  const navigation = useNavigationController();
  useAndroidBackButton(() => void confirmEnd(navigation));
}
