import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyChoice, vipItemsOf } from '../../store/model/mount/choices';
import { hexOf, hsvOf, rgbFromHsv, rgbOf, type Hsv } from '../../store/model/mount/color';
import { FILTERS, lookOf } from '../../store/model/mount/filters';
import { FRAMES } from '../../store/model/mount/frames';
import { itemOf, type Item } from '../../store/model/mount/item';
import { matColorOf, MATS } from '../../store/model/mount/mats';
import { BARE_RECIPE, MAX_MAT_WIDTH_PCT, WINDOWS, type Recipe } from '../../store/model/mount/recipe';
import { WALLS } from '../../store/model/mount/sheets';
import { suggestMountings } from '../../store/model/mount/suggestions';
import { mount, windowNames, type Tab } from '../../store/model/text/mount';
import { Chip, ChipRow } from '../ui/Chip';
import { Slider } from '../ui/Slider';
import { space } from '../ui/tokens';
import { Toggle } from '../ui/Toggle';
import { Text } from '../ui/Text';
import type { Work } from './draw/filter/work';
import { Gallery, type Option } from './Gallery';
import { Swatch } from './Swatch';

export interface PanelProps {
  work: Work;
  recipe: Recipe;
  /** One step, which can be undone. */
  change: (change: Partial<Recipe>) => void;
  /** Shown in the preview while a slider is dragged. */
  tryOut: (change: Partial<Recipe>) => void;
}

const percent = (value: number) => `${Math.round(value)}%`;

/** An option for each item, and first one for none. `shownOn` is the recipe that their thumbnails start from. */
function optionsOf(
  { recipe, change }: PanelProps,
  field: 'filterId' | 'frameId' | 'matId',
  items: readonly (Omit<Item, 'id'> & { id: string | null })[],
  shownOn: Recipe,
): Option[] {
  return items.map(({ id, names, isVip }) => {
    const choice = {
      [field]: id,
      ...(field === 'filterId' && { filterStrength: 1 }),
      ...(field === 'matId' && { matColorId: null }),
    };
    const chosen = recipe[field] === id;
    return {
      names,
      isVip,
      chosen,
      shown: applyChoice(shownOn, choice).recipe,
      choose: () => !chosen && change(choice),
    };
  });
}

function Suggested({ work, recipe, change }: PanelProps) {
  const options = suggestMountings(work.aspect, work.ground.kind).map(({ names, choice }): Option => {
    const shown = { ...recipe, ...choice };
    return {
      names,
      isVip: vipItemsOf(shown).length > 0,
      chosen: JSON.stringify(shown) === JSON.stringify(recipe),
      shown,
      choose: () => change(choice),
    };
  });
  return <Gallery large work={work} view="whole" options={options} />;
}

function Filters(props: PanelProps) {
  const { work, recipe, change, tryOut } = props;
  const look = lookOf(recipe.filterId);
  return (
    <>
      <Gallery
        work={work}
        view="middle"
        options={optionsOf(props, 'filterId', FILTERS, {
          ...BARE_RECIPE,
          seed: recipe.seed,
          sheetCm: recipe.sheetCm,
        })}
      />
      <View style={styles.controls}>
        {look && (
          <Slider
            label={mount.strength}
            value={recipe.filterStrength * 100}
            min={0}
            max={100}
            step={1}
            format={percent}
            onSlide={(value) => tryOut({ filterStrength: value / 100 })}
            onChange={(value) => change({ filterStrength: value / 100 })}
          />
        )}
        {look?.colour === 'switch' && (
          <View style={styles.toggle}>
            <Text preset="label" tone="muted">
              {mount.keepSeals}
            </Text>
            <Toggle
              label={mount.keepSeals}
              value={recipe.keepSeals}
              onChange={(keepSeals) => change({ keepSeals })}
            />
          </View>
        )}
      </View>
    </>
  );
}

/** Close-ups show the corner of an everyday mat, whatever its width and window are set to. */
const closeUpOf = (recipe: Recipe): Recipe => ({
  ...recipe,
  matWidthPct: BARE_RECIPE.matWidthPct,
  window: 'rectangle',
});

function Frames(props: PanelProps) {
  const frames = [{ id: null, names: mount.noFrame, isVip: false }, ...FRAMES];
  return (
    <Gallery
      large
      work={props.work}
      view="corner"
      options={optionsOf(props, 'frameId', frames, { ...closeUpOf(props.recipe), matWidthPct: 6 })}
    />
  );
}

function Mats(props: PanelProps) {
  const { work, recipe, change, tryOut } = props;
  const mat = itemOf(MATS, recipe.matId);
  const mats = [{ id: null, names: mount.noMat, isVip: false }, ...MATS];
  return (
    <>
      <Gallery
        work={work}
        view="corner"
        options={optionsOf(props, 'matId', mats, { ...closeUpOf(recipe), frameId: null })}
      />
      {mat && (
        <>
          <ChipRow>
            {WINDOWS.map((window) => (
              <Chip
                key={window}
                label={windowNames[window]}
                selected={window === recipe.window}
                onPress={() => change({ window })}
              />
            ))}
            {mat.colors.map(({ id, hex, names }) => (
              <Swatch
                key={id}
                hex={hex}
                label={names}
                chosen={id === matColorOf(mat, recipe.matColorId).id}
                onPress={() => change({ matColorId: id })}
              />
            ))}
          </ChipRow>
          <View style={styles.controls}>
            <Slider
              label={mount.width}
              value={recipe.matWidthPct}
              min={0}
              max={MAX_MAT_WIDTH_PCT}
              step={1}
              format={percent}
              onSlide={(matWidthPct) => tryOut({ matWidthPct })}
              onChange={(matWidthPct) => change({ matWidthPct })}
            />
          </View>
        </>
      )}
    </>
  );
}

const HSV_SLIDERS = [
  { label: mount.hue, max: 360, scale: 1, format: (value: number) => `${Math.round(value)}°` },
  { label: mount.saturation, max: 100, scale: 100, format: percent },
  { label: mount.brightness, max: 100, scale: 100, format: percent },
];

function Wall({ recipe, change, tryOut }: PanelProps) {
  const { wallColor } = recipe;
  // A grey has no hue of its own, so the sliders remember the one that made it.
  const [mixed, setMixed] = useState<Hsv>();
  const hsv = mixed && hexOf(rgbFromHsv(mixed)) === wallColor ? mixed : hsvOf(rgbOf(wallColor ?? '#ffffff'));
  const mix = (at: number, value: number) => hsv.map((each, index) => (index === at ? value : each)) as Hsv;
  return (
    <>
      <ChipRow>
        <Chip
          label={mount.noWall}
          selected={wallColor === null}
          onPress={() => change({ wallColor: null })}
        />
        {WALLS.map(({ hex, names }) => (
          <Swatch
            key={hex}
            hex={hex}
            label={names}
            chosen={hex === wallColor}
            onPress={() => change({ wallColor: hex })}
          />
        ))}
      </ChipRow>
      <View style={styles.controls}>
        {HSV_SLIDERS.map(({ scale, ...slider }, at) => (
          <Slider
            key={at}
            {...slider}
            value={(hsv[at] ?? 0) * scale}
            min={0}
            step={1}
            onSlide={(value) => tryOut({ wallColor: hexOf(rgbFromHsv(mix(at, value / scale))) })}
            onChange={(value) => {
              setMixed(mix(at, value / scale));
              change({ wallColor: hexOf(rgbFromHsv(mix(at, value / scale))) });
            }}
          />
        ))}
      </View>
    </>
  );
}

export const PANELS: Record<Tab, ComponentType<PanelProps>> = {
  suggested: Suggested,
  filter: Filters,
  frame: Frames,
  mat: Mats,
  wall: Wall,
};

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg },
  toggle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
