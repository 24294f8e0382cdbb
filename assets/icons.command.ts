/** Renders the Android and iOS app icons and launch images from mark.svg. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { THEMES } from '../src/constants/theme.constant';

interface Icon {
  outputPath: string;
  /** The diameter of the mark's disc, in pixels. */
  size: number;
  /** The transparent border on each side, in pixels. */
  margin?: number;
  stylesheet?: string;
  /** Replaces transparency, and removes the alpha channel. */
  backgroundColor?: string;
}

const MARK_PATH = path.join(__dirname, 'mark.svg');
const ANDROID_DIRECTORY = path.join(__dirname, '../android/app/src/main/res');
const IOS_DIRECTORY = path.join(__dirname, '../ios/Lupini/Assets.xcassets');

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const LAUNCH_MARK_SIZE = 128;

const DISC_COLOR = THEMES.light.colors.panel;
const RINGS_ONLY = '#disc { display: none }';
const WHITE_RINGS_ONLY = `${RINGS_ONLY} .ring { stroke: white }`;

function listAndroidIcons(density: string, scale: number): Icon[] {
  const directory = `${ANDROID_DIRECTORY}/mipmap-${density}`;
  // A layer of an adaptive icon measures 108 dp, of which launchers show the central 72 dp.
  const layer = { size: 72 * scale, margin: 18 * scale };

  return [
    { outputPath: `${directory}/ic_launcher.png`, size: 44 * scale, margin: 2 * scale },
    { outputPath: `${directory}/ic_launcher_foreground.png`, stylesheet: RINGS_ONLY, ...layer },
    {
      outputPath: `${directory}/ic_launcher_monochrome.png`,
      stylesheet: WHITE_RINGS_ONLY,
      ...layer,
    },
    {
      outputPath: `${ANDROID_DIRECTORY}/drawable-${density}/launch_mark.png`,
      size: LAUNCH_MARK_SIZE * scale,
      // A splash screen icon measures 288 dp.
      margin: ((288 - LAUNCH_MARK_SIZE) / 2) * scale,
    },
  ];
}

function listIosIcons(): Icon[] {
  const directory = `${IOS_DIRECTORY}/AppIcon.appiconset`;
  // Xcode derives the smaller icon sizes.
  const size = 1024;

  return [
    {
      outputPath: `${directory}/icon.png`,
      size,
      backgroundColor: DISC_COLOR,
      stylesheet: RINGS_ONLY,
    },
    { outputPath: `${directory}/icon-dark.png`, size, stylesheet: RINGS_ONLY },
    {
      outputPath: `${directory}/icon-tinted.png`,
      size,
      backgroundColor: 'black',
      stylesheet: WHITE_RINGS_ONLY,
    },
    ...IOS_SCALES.map(scale => ({
      outputPath: `${IOS_DIRECTORY}/LaunchMark.imageset/mark@${scale}x.png`,
      size: LAUNCH_MARK_SIZE * scale,
    })),
  ];
}

async function renderIcon(icon: Icon): Promise<void> {
  const { outputPath, size, margin = 0, stylesheet, backgroundColor } = icon;
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp(MARK_PATH, { svg: { stylesheet } })
    .resize(size, size)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' })
    .flatten(backgroundColor ? { background: backgroundColor } : false)
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
}

async function renderIcons(): Promise<void> {
  const icons = [
    ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
      listAndroidIcons(density, scale),
    ),
    ...listIosIcons(),
  ];
  await Promise.all(icons.map(renderIcon));
  console.log(`Rendered ${icons.length} images.`);
}

void renderIcons();
