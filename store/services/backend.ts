import Constants from 'expo-constants';

/** In development the backend runs beside the bundler, whose address Expo Go knows. */
const beside = `http://${Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost'}:${process.env.EXPO_PUBLIC_API_PORT ?? 8787}`;

const origin = (process.env.EXPO_PUBLIC_API_URL || beside).replace(/\/$/, '');

export const backendUrl = (path: string): string => origin + path;
