import type { InstalledLook, InstalledSkin } from "@/src/features/skins/catalog/skinLibrary.types";

const SHOWCASE_LOOK_COUNT = 5;

/** Returns up to five paid looks: the chosen one first, then one each from evenly spaced skins. */
export function getShowcaseLooks(
  skins: readonly InstalledSkin[],
  chosenLookId: string,
): InstalledLook[] {
  const paidLooks = skins.flatMap(({ looks }) => looks.filter(({ isFree }) => !isFree));
  const chosenLook = paidLooks.find(({ id }) => id === chosenLookId);
  const otherLooks = skins
    .filter(({ id }) => id !== chosenLook?.skinId)
    .flatMap(({ looks }) => looks.find(({ isFree }) => !isFree) ?? []);
  const stride = Math.max(1, Math.floor(otherLooks.length / SHOWCASE_LOOK_COUNT));

  return [
    ...(chosenLook ? [chosenLook] : []),
    ...otherLooks.filter((_look, index) => index % stride === 0),
  ].slice(0, SHOWCASE_LOOK_COUNT);
}
