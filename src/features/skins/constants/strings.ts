export const SKIN_STRINGS = {
  openPicker: "Change skin",
  pickerTitle: "Choose a skin",
  getSkinLabel: (skinName: string) => `${skinName} skin`,
  saveFailed: "Couldn’t save your skin. It will change back when you restart.",
};
