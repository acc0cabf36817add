import type { BiometricsAdapter } from '@/lib/adapters/biometrics';

import type { DeviceMemory } from './memory';

const SCENARIO_KEY = 'biometrics:scenario';

export const BIOMETRIC_SCENARIOS = ['notEnrolled', 'success', 'cancelled', 'unavailable'] as const;

export type BiometricScenario = (typeof BIOMETRIC_SCENARIOS)[number];

export interface FakeBiometricsAdapter extends BiometricsAdapter {
  getScenario(): BiometricScenario;
  setScenario(scenario: BiometricScenario): void;
  promptCount: number;
}

export function createFakeBiometricsAdapter(memory: DeviceMemory): FakeBiometricsAdapter {
  const adapter: FakeBiometricsAdapter = {
    promptCount: 0,
    getScenario: () => (memory.getItem(SCENARIO_KEY) ?? 'notEnrolled') as BiometricScenario,
    setScenario: (scenario) => memory.setItem(SCENARIO_KEY, scenario),
    getKind: async () => (adapter.getScenario() === 'notEnrolled' ? null : 'faceId'),
    async authenticate() {
      adapter.promptCount += 1;
      const scenario = adapter.getScenario();
      return scenario === 'notEnrolled' ? 'unavailable' : scenario;
    },
  };
  return adapter;
}
