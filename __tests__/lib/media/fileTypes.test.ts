import { formatFileSize } from '@/lib/media/fileTypes';

test.each([
  [10, '1 KB'],
  [860_160, '840 KB'],
  [1_048_000, '1 MB'],
  [2_516_582, '2.4 MB'],
  [26_214_400, '25 MB'],
])('%i bytes are shown as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
