import { useServices } from "@/src/services/ServicesContext";

import { getNavigationController } from "../controller/navigationController";
import type { NavigationController } from "../types/navigation.types";

export function useNavigationController(): NavigationController {
  return getNavigationController(useServices());
}
