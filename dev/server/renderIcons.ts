// Regenerates the app's icon and splash images from the logo: npx tsx dev/server/renderIcons.ts
import path from "node:path";
import {
  LOGO_ARROW_PATH,
  LOGO_FENCE_PATH,
} from "@overfence/mobile/src/components/artwork/logoPaths";
import { lightPalette } from "@overfence/mobile/src/theme/palettes";
import sharp from "sharp";
import { DEV_DIRECTORY } from "./expoCli";

const { gradientStart, gradientEnd, onPrimary } = lightPalette;

async function renderIcon(fileName: string, logoScale: number, background = ""): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">
    <linearGradient id="gradient" x2="0" y2="1">
      <stop stop-color="${gradientStart}"/><stop offset="1" stop-color="${gradientEnd}"/>
    </linearGradient>
    ${background}
    <g transform="translate(50 50) scale(${logoScale}) translate(-50 -50)">
      <path d="${LOGO_FENCE_PATH}" fill="${onPrimary}"/>
      <path d="${LOGO_ARROW_PATH}" fill="none" stroke="${onPrimary}" stroke-width="7"
        stroke-linecap="round" stroke-linejoin="round"/>
    </g>
  </svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(path.join(DEV_DIRECTORY, "../apps/mobile/assets", fileName));
}

await renderIcon("icon.png", 0.92, '<rect width="100" height="100" fill="url(#gradient)"/>');
await renderIcon(
  "splash.png",
  0.92,
  '<rect width="100" height="100" rx="28" fill="url(#gradient)"/>',
);
// Android masks an adaptive icon to its central 61%.
await renderIcon("adaptive-icon.png", 0.62);
