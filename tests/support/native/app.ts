import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, getMockContext, render, screen } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { createElement } from 'react';
import { View } from 'react-native';
import { encode } from '../../../store/persistence/format';

configure({ asyncUtilTimeout: 120_000 });

let running = false;
afterEach(() => void (running = false));

export function kill() {
  if (running) screen.rerender(createElement(View));
}

/** Starts the real app, as after a kill. `renderRouter` would fake the timers that the real backend needs. */
export async function launch(location = '/') {
  kill();
  (running ? screen.rerender : render)(
    createElement(View, null, createElement(ExpoRoot, { context: getMockContext('./app'), location })),
  );
  running = true;
  return { getPathname: () => store.getRouteInfo().pathname };
}

export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

/** Nothing is laid out in Jest, so every view that asks is told that it has a phone's size. */
export function layOut() {
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 195, height: 200 } } });
  }
}

export const storeRecord = (key: string, data: unknown) => AsyncStorage.setItem(key, encode(data));

export const storedRecord = async (key: string) => JSON.parse((await AsyncStorage.getItem(key)) ?? '{}').data;
