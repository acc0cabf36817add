export type ImageAdapter = object;
