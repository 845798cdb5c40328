// A phone's bundle is one file, with no first screen to set apart.
export {};
