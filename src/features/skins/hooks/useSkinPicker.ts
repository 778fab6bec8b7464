import { useStore } from "@/src/hooks/useStore";
import { memoizePerServices } from "@/src/services/memoizePerServices";
import { useServices } from "@/src/services/ServicesContext";
import { createStore } from "@/src/utils/store";

const getIsOpenStore = memoizePerServices(() => createStore(false));

/** The Skin Picker is a sheet over the current route, so opening it unmounts nothing. */
export function useSkinPicker() {
  const isOpenStore = getIsOpenStore(useServices());

  return {
    isOpen: useStore(isOpenStore),
    setIsOpen: isOpenStore.setState,
  };
}
