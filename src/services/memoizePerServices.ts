import type { Services } from "./types/services.types";

/**
 * Returns a getter that calls `create` once per `Services` object. Screens and background tasks
 * use it to share one lazily created instance of a feature's controller.
 */
export function memoizePerServices<
  Instance extends object,
  UsedServices extends Partial<Services> = Services,
>(create: (services: UsedServices) => Instance): (services: UsedServices) => Instance {
  const instances = new WeakMap<UsedServices, Instance>();

  return (services) => {
    const instance = instances.get(services) ?? create(services);
    instances.set(services, instance);
    return instance;
  };
}
