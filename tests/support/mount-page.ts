// Runs in Chromium: the app's renderer on WebGL, with no screen round it.
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { prepareWork, resized } from '../../components/mount/draw/filter/work';
import { Kit } from '../../components/mount/draw/kit';
import { renderMount } from '../../components/mount/draw/mount';
import { FILTERS } from '../../store/model/mount/filters';
import { FRAMES } from '../../store/model/mount/frames';
import { MATS } from '../../store/model/mount/mats';
import { BARE_RECIPE } from '../../store/model/mount/recipe';

function timed(run) {
  const start = performance.now();
  run();
  return performance.now() - start;
}

window.measureMounting = async (photo: string) => {
  const CanvasKit = (window.CanvasKit = await window.CanvasKitInit({ locateFile: () => '/canvaskit.wasm' }));
  const kit = new Kit(JsiSkApi(CanvasKit), 'gpu');
  const image = kit.decode(Uint8Array.fromBase64(photo));
  const work = prepareWork(kit, image);
  const draw = (choice, side) => renderMount(kit, work, { ...BARE_RECIPE, ...choice }, side);
  const exported = (choice, side = 4000) => timed(() => kit.encode(draw(choice, side), 'png'));
  const costliest = (field, items, base) =>
    items
      .map(({ id }) => ({ ...base, [field]: id }))
      .map((choice) => ({ choice, time: Math.min(exported(choice, 700), exported(choice, 700)) }))
      .sort((a, b) => b.time - a.time)[0].choice;

  const filter = costliest('filterId', FILTERS, {});
  const mounted = costliest('frameId', FRAMES, costliest('matId', MATS, filter));
  const bare = timed(() => kit.encode(resized(kit, image, 4000, Math.round(4000 / work.aspect)), 'png'));
  const result = {
    filter,
    mounted,
    bare,
    filterRatio: exported(filter) / bare,
    mountedRatio: exported(mounted) / bare,
  };

  // The WebAssembly heap never shrinks, so any leak shows as growth.
  const heaps = [1, 2].map(() => {
    for (let change = 0; change < 100; change++)
      draw(
        { filterId: FILTERS[change % 12].id, frameId: FRAMES[change % 17].id, matId: MATS[change % 17].id },
        390,
      );
    for (let count = 0; count < 10; count++) exported(mounted, 2000);
    return CanvasKit.HEAPU8.length / 2 ** 20;
  });
  return { ...result, heaps };
};
