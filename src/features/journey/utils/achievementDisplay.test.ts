import {
  formatProgress,
  getAchievementStrings,
  selectFeaturedAchievements,
} from "./achievementDisplay";

const createEarned = (id, earnedAt) => ({ id, target: 1, progress: 1, earnedAt });
const createLocked = (id, progress) => ({ id, target: 10, progress, earnedAt: null });

function getFeaturedIds(achievements) {
  return selectFeaturedAchievements(achievements, 2).map(({ id }) => id);
}

test("progress just below the target rounds down", () => {
  expect(formatProgress(createLocked("area-10", 9.99), "metric")).toBe("9.9 of 10");
});

test.each([
  ["area-1", 1, 0.5, "0.19 of 0.39"],
  ["area-100", 100, 99.99, "38.5 of 38.6"],
  ["streak-7", 7, 3, "3 of 7"],
])("formats the progress of %s in imperial units", (id, target, progress, expected) => {
  expect(formatProgress({ id, target, progress }, "imperial")).toBe(expected);
});

test("states an area target in square miles under imperial units", () => {
  expect(getAchievementStrings("area-10", "imperial")).toEqual({
    title: "Fog lifter",
    caption: "3.9 mi²",
    goal: "Lift the fog from 3.9 mi²",
  });
});

test("features the newest earned achievement and the nearest locked one", () => {
  const achievements = [
    createEarned("old", 1),
    createEarned("new", 2),
    createLocked("far", 1),
    createLocked("near", 9),
  ];
  expect(getFeaturedIds(achievements)).toEqual(["new", "near"]);
});

test("features only locked achievements when none is earned", () => {
  expect(
    getFeaturedIds([createLocked("a", 3), createLocked("b", 2), createLocked("c", 1)]),
  ).toEqual(["a", "b"]);
});

test("features only earned achievements when none is locked", () => {
  expect(
    getFeaturedIds([createEarned("a", 3), createEarned("b", 2), createEarned("c", 1)]),
  ).toEqual(["a", "b"]);
});
