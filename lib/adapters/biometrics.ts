/** `biometrics` is any other strong sensor, or one that the phone does not identify. */
export type BiometricKind = 'faceId' | 'touchId' | 'fingerprint' | 'biometrics';

export interface BiometricsAdapter {
  /** Null if the phone has no strong biometrics enrolled. It asks for no permission. */
  getKind(): Promise<BiometricKind | null>;
  /** Never accepts the phone's own PIN. `unavailable` includes a denied permission. */
  authenticate(prompt: {
    message: string;
    cancelLabel: string;
  }): Promise<'success' | 'cancelled' | 'unavailable'>;
}
