// Draws both phones' icons and splash screens from the one mark.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import sharp, { type Sharp } from 'sharp';

interface Mark {
  stroke: string;
  'stroke-width': string;
  path: { d: string }[];
}

const MARK_FILE = 'assets/mark.svg';
const MARK_BOX = 64;
const GROUND = '#000000';
const RES = 'android/app/src/main/res';
const LAUNCHER_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const source = readFileSync(MARK_FILE, 'utf8');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
});
const mark: Mark = parser.parse(source).svg;

/** An Android vector of the mark, centred in a box of `box` of the mark's own units. */
function vector(dp: number, box: number, color: string): string {
  const inset = (box - MARK_BOX) / 2;
  const paths = mark.path.map(
    ({ d }) => `
        <path
            android:pathData="${d}"
            android:strokeColor="${color}"
            android:strokeWidth="${mark['stroke-width']}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />`,
  );
  return `<!-- Drawn from ${MARK_FILE} by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${box}"
    android:viewportHeight="${box}">
    <group android:translateX="${inset}" android:translateY="${inset}">${paths.join('')}
    </group>
</vector>
`;
}

function tile(px: number, cornerPercent: number): Sharp {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${px}" height="${px}" viewBox="0 0 100 100">
      <rect width="100" height="100" rx="${cornerPercent}" fill="${GROUND}"/>
      <svg x="13" y="13" width="74" height="74">${source}</svg>
    </svg>`),
  );
}

async function drawIcons(): Promise<void> {
  // An adaptive icon's launcher may crop all but the middle 66 of its 108 dp.
  writeFileSync(
    `${RES}/drawable/ic_launcher_mark.xml`,
    vector(108, 128, mark.stroke),
  );
  writeFileSync(
    `${RES}/drawable/ic_notification.xml`,
    vector(24, MARK_BOX, '#FFFFFF'),
  );

  // Android 7 has no adaptive icons.
  for (const [density, px] of Object.entries(LAUNCHER_PX)) {
    mkdirSync(`${RES}/mipmap-${density}`, { recursive: true });
    await tile(px, 50).toFile(`${RES}/mipmap-${density}/ic_launcher.png`);
  }

  // The App Store refuses an icon with an alpha channel.
  await tile(1024, 0)
    .removeAlpha()
    .toFile('ios/Callmark/Images.xcassets/AppIcon.appiconset/icon.png');
}

function drawSplash(): void {
  execFileSync('react-native-bootsplash', [
    'generate',
    MARK_FILE,
    '--platforms=android,ios',
    `--background=${GROUND}`,
    '--logo-width=112',
    '--assets-output=build/bootsplash',
  ]);
}

void drawIcons().then(drawSplash);
