// The web build is served by its backend.
export const BACKEND_URL: string = window.location.origin;
