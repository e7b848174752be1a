// A phone has every page in its bundle.
export {};
