/** The web app is served by the API itself. There is no page yet while the export is being rendered. */
export const serverOrigin: string = typeof window === 'undefined' ? '' : window.location.origin;
