export const COMMON_STRINGS = {
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  loading: "Loading…",
  retry: "Retry",
};
