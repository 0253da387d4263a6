// Where the backend is. metro.config.js refuses a release build for a phone without an https address.
export const BACKEND_URL: string = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ?? '';
