import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import sharp, { type Sharp } from 'sharp';
import { prepareWork, type Work } from '../components/mount/draw/filter/work';
import { Kit, type Pixels, type Skia } from '../components/mount/draw/kit';

/** The app's renderer in Node, on the CPU. The package declares its API twice, as two types. */
export const kitOn = (canvasKit: Parameters<typeof JsiSkApi>[0]): Kit =>
  new Kit(JsiSkApi(canvasKit) as unknown as Skia, 'cpu');

export async function headlessKit(): Promise<Kit> {
  return kitOn(await CanvasKitInit());
}

export async function workFrom(kit: Kit, image: Sharp): Promise<Work> {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return prepareWork(kit, kit.imageOf({ data, width: info.width, height: info.height }));
}

export const imageFrom = ({ data, width, height }: Pixels): Sharp =>
  sharp(data, { raw: { width, height, channels: 4 } });
