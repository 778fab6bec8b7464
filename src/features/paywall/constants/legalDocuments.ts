export interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; body: string }[];
}

export const TERMS: LegalDocument = {
  title: "Terms",
  summary: "Wanderglyph is free to use. Pro is optional, and adds extra looks for every skin.",
  sections: [
    {
      heading: "What Pro includes",
      body: "Pro unlocks every look of every skin. Each skin’s default look, navigation, offline maps and fog of war are free with or without it.",
    },
    {
      heading: "Lifetime plan",
      body: "You pay once, and Pro stays with the store account that bought it.",
    },
    {
      heading: "Yearly plan",
      body: "Your app store charges you when you confirm, and again each year until you cancel in your store account’s subscriptions. Cancel at least 24 hours before the renewal date. Pro lasts until the end of the year you paid for; after that your skin returns to its default look.",
    },
    {
      heading: "Refunds and new phones",
      body: "Your app store handles payments and refunds under its own terms. On a new phone, sign in to the same store account and choose Restore purchases.",
    },
    {
      heading: "Travel safely",
      body: "Maps and directions can be wrong or out of date. Road signs, the law and what you see come first. Don’t handle your phone while driving or cycling.",
    },
    {
      heading: "Map data",
      body: "Map data is © OpenStreetMap contributors, under the Open Database Licence.",
    },
  ],
};

export const PRIVACY: LegalDocument = {
  title: "Privacy",
  summary: "No account, no ads and no tracking. Your position and your journey stay on this phone.",
  sections: [
    {
      heading: "Your location",
      body: "Wanderglyph uses your location to show where you are, guide you, lift the fog and record your journey. All of that happens on this phone, and your position is never sent to us.",
    },
    {
      heading: "Searches and routes",
      body: "Searches and routes are worked out on this phone. What you type and where you are going are not sent anywhere.",
    },
    {
      heading: "Maps load by area",
      body: "When you are online, the app downloads map files for the area that you view, search or route through. Like any website, the server that holds them sees your internet address and which files you ask for. The requests carry no name or identifier.",
    },
    {
      heading: "Purchases",
      body: "Your app store handles payment. Wanderglyph learns only which plan you have and when it ends, and keeps that on this phone.",
    },
    {
      heading: "Anonymous analytics",
      body: "Usage events and crash reports never include coordinates or place names. Turning analytics off in Settings stops them at once.",
    },
    {
      heading: "Deleting your data",
      body: "You can reset the fog and erase your journey in Settings. Removing the app deletes everything that it stored.",
    },
  ],
};
