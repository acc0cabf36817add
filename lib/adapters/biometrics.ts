export type BiometricsAdapter = object;
