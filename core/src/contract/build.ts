/** Names the web app's build: as a header on every reply of the server, and as a meta tag in each built page. */
export const BUILD_TAG = 'tracker-build';

/** Names the meta tag with the address of the script that the later screens share, in a page that has not loaded it. */
export const SHARED_SCRIPT_TAG = 'tracker-shared-script';
