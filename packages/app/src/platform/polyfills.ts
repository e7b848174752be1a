/** A phone has everything that the libraries read at start. */
export {};
