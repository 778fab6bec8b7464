export const FOG_STRINGS = {
  toggle: "Fog of war",
  explored: (area: string) => `${area} explored`,
};
