/** Names the web app's build: as a header on every reply of the server, and as a meta tag in each built page. */
export const BUILD_TAG = 'tracker-build';
