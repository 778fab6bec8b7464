export const FOG_STRINGS = {
  toggle: "Fog of war",
  formatExploredArea: (area: string) => `${area} explored`,
};
