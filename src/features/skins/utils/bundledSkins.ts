// `npm run skins:build` generates this module from tools/skins/definitions.
export { BUNDLED_SKINS } from "@/assets/skins";
