import { createRequire } from "node:module";
import sharp from "sharp";

const iconSet: { icons: Record<string, { body: string }> } = createRequire(import.meta.url)(
  "@iconify-json/fluent-emoji-flat/icons.json",
);

/** Renders a Fluent Emoji (MIT) in front of a wall and a floor, as a JPEG. */
export function renderPicture(emojiName: string): Promise<Buffer> {
  const icon = iconSet.icons[emojiName];
  if (!icon) throw new Error(`Unknown emojiName "${emojiName}"`);
  const hue = Buffer.from(emojiName).reduce((sum, byte) => (sum * 31 + byte) % 360, 0);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1000" viewBox="0 0 60 50">
    <rect width="60" height="50" fill="hsl(${hue}, 48%, 87%)"/>
    <rect y="37" width="60" height="13" fill="hsl(${hue}, 38%, 79%)"/>
    <ellipse cx="30" cy="41" rx="15" ry="2" opacity="0.12"/>
    <g transform="translate(14 11)">${icon.body}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
