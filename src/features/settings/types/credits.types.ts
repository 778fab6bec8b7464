export interface Credit {
  name: string;
  /** An SPDX identifier or a short name. */
  license: string;
  /** The copyright notice and the license text. */
  notice: string;
}

/** The content of `assets/generated/credits.json`. */
export interface Credits {
  fonts: Credit[];
  libraries: Credit[];
}
