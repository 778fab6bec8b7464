import { InvalidLinkSheet } from "../components/InvalidLinkSheet";
import { PlaceSheet } from "../components/PlaceSheet";
import { usePlaceTarget } from "../hooks/usePlaceTarget";

export function PlaceScreen() {
  const target = usePlaceTarget();
  // A deep link can replace the params of the mounted route; the key resets the sheet's state.
  return target ? (
    <PlaceSheet key={JSON.stringify(target)} target={target} />
  ) : (
    <InvalidLinkSheet />
  );
}
