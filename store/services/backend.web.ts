const origin = (process.env.EXPO_PUBLIC_API_URL || location.origin).replace(/\/$/, '');

export const backendUrl = (path: string): string => origin + path;
