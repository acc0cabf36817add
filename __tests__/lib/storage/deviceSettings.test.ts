import { z } from 'zod';

import { createFakeDevice } from '@/dev/standIns';
import { readDeviceSetting, writeDeviceSetting } from '@/lib/storage/deviceSettings';

test('a setting is read back', async () => {
  const { storage } = createFakeDevice();

  await writeDeviceSetting(storage, 'appearance', 'dark');

  expect(await readDeviceSetting(storage, 'appearance', z.string())).toBe('dark');
});

test('a damaged setting counts as missing', async () => {
  const { storage } = createFakeDevice();

  await storage.setItems([['settings/appearance', '"da']]);

  expect(await readDeviceSetting(storage, 'appearance', z.string())).toBeUndefined();
});
