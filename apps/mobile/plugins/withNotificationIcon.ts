import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import type { ExpoConfig } from "expo/config";
import { withDangerousMod } from "expo/config-plugins";
import { LOGO_ARROW_PATH, LOGO_FENCE_PATH } from "../src/components/artwork/logoPaths";

const DRAWABLE_PATH = "app/src/main/res/drawable/notification_icon.xml";

// The viewport crops the margin of the logo's 100 × 100 grid.
const DRAWABLE_XML = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="74" android:viewportHeight="74">
  <group android:translateX="-13" android:translateY="-13">
    <path android:pathData="${LOGO_FENCE_PATH}" android:fillColor="#FFFFFF"/>
    <path android:pathData="${LOGO_ARROW_PATH}" android:strokeColor="#FFFFFF"
      android:strokeWidth="7" android:strokeLineCap="round" android:strokeLineJoin="round"/>
  </group>
</vector>
`;

/** Android draws only the alpha channel of a notification's icon, so the launcher icon is a blank disc. */
export function withNotificationIcon(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, DRAWABLE_PATH);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, DRAWABLE_XML);
      return modConfig;
    },
  ]);
}
