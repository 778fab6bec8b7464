import type { Tone } from "@/src/components/common/tones";
import type { PurchaseOutcome } from "@/src/services/purchases/entitlementController";
import type { PaidPlan } from "@/src/services/types/purchases.types";
import type { IconName } from "@/src/types/icon.types";

export const PAYWALL_STRINGS = {
  productName: "Wanderglyph Pro",
  title: "Every look, for every skin",
  subtitle: "New colours and moods for your streets",
  plans: "Plans",
  loadingPrices: "Loading prices…",
  freeTitle: "Always free",
  buy: "Buy",
  restore: "Restore purchases",
  restoring: "Restoring…",
  terms: "Terms",
  privacy: "Privacy",
  ownedTitle: "You have Pro",
  done: "Done",
};

interface PlanStrings {
  name: string;
  caption: string;
  period: string;
  formatBuyLabel: (price: string) => string;
}

export const PLAN_STRINGS: Record<PaidPlan, PlanStrings> = {
  lifetime: {
    name: "Lifetime",
    caption: "Pay once, keep it for good",
    period: "once",
    formatBuyLabel: (price) => `Buy lifetime for ${price}`,
  },
  yearly: {
    name: "Yearly",
    caption: "Renews until you cancel",
    period: "a year",
    formatBuyLabel: (price) => `Buy yearly for ${price} a year`,
  },
};

export const OWNED_PLAN_STRINGS = {
  lifetime: "Lifetime plan. Every look is yours for good.",
  formatYearly: (date: string) =>
    `Yearly plan, paid until ${date}. Manage it in your app store’s subscriptions.`,
};

export const FREE_FEATURES: { icon: IconName; label: string }[] = [
  { icon: "color-palette", label: "Every skin in its default look" },
  { icon: "navigate", label: "Turn-by-turn navigation" },
  { icon: "cloud-download", label: "Offline maps" },
  { icon: "mdi:weather-fog", label: "Fog of war" },
];

interface Notice {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export const PURCHASE_NOTICES: Record<PurchaseOutcome, Notice> = {
  purchased: {
    icon: "sparkles",
    tone: "success",
    title: "Welcome to Pro",
    message: "Every look is unlocked.",
  },
  restored: {
    icon: "checkmark-circle",
    tone: "success",
    title: "Pro restored",
    message: "Every look is unlocked.",
  },
  alreadyOwned: {
    icon: "checkmark-circle",
    tone: "success",
    title: "You already own Pro",
    message: "You haven’t been charged again.",
  },
  nothingToRestore: {
    icon: "information-circle",
    tone: "tint",
    title: "Nothing to restore",
    message: "This store account has no Pro plan. Check that it’s the one you bought with.",
  },
  pending: {
    icon: "time",
    tone: "warning",
    title: "Waiting for approval",
    message: "Your looks unlock once the store confirms the payment. You can close this page.",
  },
  cancelled: {
    icon: "information-circle",
    tone: "tint",
    title: "Purchase cancelled",
    message: "You haven’t been charged.",
  },
  refused: {
    icon: "alert-circle",
    tone: "danger",
    title: "The store declined the payment",
    message: "Check the payment method in your store account, then try again.",
  },
  unreachable: {
    icon: "cloud-offline",
    tone: "warning",
    title: "Can’t reach the store",
    message: "Check your connection and try again. Anything you own stays unlocked.",
  },
};
