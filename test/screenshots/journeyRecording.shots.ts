import { captureScreen } from "./captureScreen";
import { expect, test } from "../e2e/support/fixtures";

test("journey recording failure", async ({ page, openApp }) => {
  await openApp({ path: "/settings" });
  await page.getByText("Units").first().waitFor();

  await page.evaluate(async () => {
    const { services, location } = wanderglyph;
    await services.database.executeScript(
      "CREATE TRIGGER fail BEFORE INSERT ON recorder_state BEGIN SELECT RAISE(FAIL, 'full'); END",
    );
    await location.setPosition(location.state.getState().position);
  });

  await expect(page.getByRole("alert")).toContainText("isn’t being saved");
  await captureScreen(page, "journey-recording-failed-toast");

  await page.evaluate(() => wanderglyph.router.navigate("/journey"));
  await page.getByRole("heading", { name: "Achievements" }).waitFor();
  await page.getByRole("alert").waitFor({ state: "hidden" });
  await captureScreen(page, "journey-recording-failed");
});
