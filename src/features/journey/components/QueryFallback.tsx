import { ErrorView, LoadingView } from "@/src/components/common/StateViews";

import { JOURNEY_STRINGS } from "../constants/strings";

interface Props {
  status: "loading" | "failed";
  onRetry: () => void;
}

export function QueryFallback({ status, onRetry }: Props) {
  if (status === "loading") return <LoadingView />;
  return <ErrorView title={JOURNEY_STRINGS.loadFailed} onRetry={onRetry} />;
}
