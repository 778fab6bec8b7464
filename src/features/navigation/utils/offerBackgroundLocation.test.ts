import { pendingConfirmation } from "@/src/components/common/confirmation";
import { createTestEnvironment } from "@/test/support/createTestEnvironment";

import { offerBackgroundLocation } from "./offerBackgroundLocation";

let unsubscribe;

afterEach(() => unsubscribe());

/** Answers every explanation with `isConfirmed`. */
function createFixture({ isConfirmed, permission }) {
  const environment = createTestEnvironment({
    permission,
    settings: { hasAskedBackgroundLocation: false },
  });
  const answerDialog = jest.fn((dialog) => dialog.resolveConfirmation(isConfirmed));
  unsubscribe = pendingConfirmation.subscribe(() => {
    const dialog = pendingConfirmation.getState();
    if (dialog) answerDialog(dialog);
  });
  return { ...environment, answerDialog };
}

it.each([
  [true, "granted"],
  [false, "undetermined"],
])("with the answer %s leaves the permission %s", async (isConfirmed, expectedStatus) => {
  const { services, location } = createFixture({ isConfirmed });

  await offerBackgroundLocation(services);

  expect(location.state.getState().backgroundPermission).toBe(expectedStatus);
});

it("explains only once, also for concurrent calls", async () => {
  const { services, answerDialog } = createFixture({ isConfirmed: false });

  await Promise.all([offerBackgroundLocation(services), offerBackgroundLocation(services)]);
  await offerBackgroundLocation(services);

  expect(answerDialog).toHaveBeenCalledTimes(1);
});

it("stays available while foreground permission is denied", async () => {
  const { services } = createFixture({ isConfirmed: true, permission: "denied" });

  await offerBackgroundLocation(services);

  expect(services.settings.getState().hasAskedBackgroundLocation).toBe(false);
});
