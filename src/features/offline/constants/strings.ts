export const OFFLINE_STRINGS = {
  title: "Offline",
  emptyTitle: "No offline maps yet",
  emptyMessage:
    "Regions you download appear here. Their maps, search and directions work without a signal.",
};
