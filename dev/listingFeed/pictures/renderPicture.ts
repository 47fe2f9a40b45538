import sharp from 'sharp';
import {z} from 'zod';
import {Random} from '../random';
import {
  drawBungalow,
  drawCondominium,
  drawHouse,
  drawLot,
  drawTownhouses,
} from './exteriors';
import {drawBathroom, drawBedroom, drawKitchen, drawLivingRoom} from './rooms';
import {PICTURE_HEIGHT, PICTURE_WIDTH, serializeDrawing} from './shapes';

// Listings share the variants, which bounds the cache.
export const PICTURE_VARIANT_COUNT = 200;

const SCENES = {
  house: drawHouse,
  bungalow: drawBungalow,
  townhouse: drawTownhouses,
  condo: drawCondominium,
  land: drawLot,
  'living-room': drawLivingRoom,
  kitchen: drawKitchen,
  bedroom: drawBedroom,
  bathroom: drawBathroom,
};
export type SceneName = keyof typeof SCENES;

export const pictureSchema = z.object({
  scene: z.enum(Object.keys(SCENES) as SceneName[]),
  variant: z.coerce.number().int().min(0).lt(PICTURE_VARIANT_COUNT),
});

const jpegCache = new Map<string, Promise<Buffer>>();

function renderJpeg(scene: SceneName, random: Random): Promise<Buffer> {
  const markup = serializeDrawing(SCENES[scene](random));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_WIDTH}" height="${PICTURE_HEIGHT}">${markup}</svg>`;
  return sharp(Buffer.from(svg))
    .flop(random.getBoolean())
    .jpeg({quality: 85})
    .toBuffer();
}

export function renderPicture({
  scene,
  variant,
}: z.infer<typeof pictureSchema>): Promise<Buffer> {
  const cacheKey = `${scene}/${variant}`;
  const jpeg =
    jpegCache.get(cacheKey) ?? renderJpeg(scene, new Random(cacheKey));
  jpegCache.set(cacheKey, jpeg);
  return jpeg;
}
