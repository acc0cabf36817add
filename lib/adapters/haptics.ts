export type HapticKind = 'selection' | 'success' | 'error';

export interface HapticsAdapter {
  play(kind: HapticKind): void;
}
