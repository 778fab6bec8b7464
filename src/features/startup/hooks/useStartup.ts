import { useFonts } from "expo-font";
import { useCallback } from "react";

import { APP_FONTS } from "@/src/constant/fonts";
import { getSkinLibrary } from "@/src/features/skins/catalog/skinLibrary";
import { useAsyncResult } from "@/src/hooks/useAsyncResult";
import { useServices } from "@/src/services/ServicesContext";

interface Startup {
  status: "loading" | "ready" | "storageError";
  retryStartup: () => void;
}

/** Loads what every screen needs: the fonts, the settings, the database and the active look. */
export function useStartup(): Startup {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(APP_FONTS);
  const [storage, retryStartup] = useAsyncResult(
    useCallback(
      () =>
        Promise.all([
          services.settings.waitUntilLoaded(),
          services.database.waitUntilOpen(),
          getSkinLibrary(services).waitUntilLoaded(),
        ]),
      [services],
    ),
  );

  // After a font error, text is drawn in the system font.
  const areFontsSettled = areFontsLoaded || fontError !== null;
  if (!areFontsSettled || storage.status === "loading") return { status: "loading", retryStartup };
  return { status: storage.status === "failed" ? "storageError" : "ready", retryStartup };
}
