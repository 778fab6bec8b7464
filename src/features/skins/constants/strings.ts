export const SKIN_STRINGS = {
  openPicker: "Change skin",
  pickerTitle: "Choose a skin",
  retry: "Retry",
  saveFailed: "Couldn’t save your skin. It will change back when you restart.",
  formatSkinLabel: (skinName: string) => `${skinName} skin`,
  formatDownloadLabel: (skinName: string, size: string) => `${skinName} skin, download ${size}`,
  formatProgressLabel: (skinName: string) => `${skinName} skin, downloading`,
  formatRetryLabel: (skinName: string) => `${skinName} skin, download failed, retry`,
  formatLooksTitle: (skinName: string) => `${skinName} looks`,
  formatLockedCount: (count: number) => `${count} more with Pro`,
  formatLookLabel: (lookName: string) => `${lookName} look`,
  formatLockedLookLabel: (lookName: string) => `${lookName} look, needs Pro`,
  formatDownloadFailed: (skinName: string) => `Couldn’t download ${skinName}`,
  downloadFailureDetails: {
    unreachable: "Check your connection and free space, then try again.",
    corrupt: "The files arrived damaged. Try again later.",
  },
};
