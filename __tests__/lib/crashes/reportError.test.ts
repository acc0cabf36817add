import { ApiError } from '@/lib/api/errors';
import { redactError, reportError } from '@/lib/crashes/reportError';

test('a report keeps the type, code and stack', () => {
  const report = redactError(new ApiError('refused', 'Maggie Chen', { code: 'not_found' }));

  expect(report.message).toBe('ApiError not_found');
  expect(report.stack).toContain('reportError.test.ts');
});

test.each([
  new Error('Maggie fell'),
  new Error('A note\n    at home with Maggie'),
  Object.assign(new Error('Failed'), { code: 'Maggie Chen' }),
  'Maggie fell',
])('a report holds no text from %p', (error) => {
  const { message, stack } = redactError(error);

  expect(message + stack).not.toContain('Maggie');
});

test('a failure to report is silent', () => {
  const recordError = () => {
    throw new Error('Firebase is not configured');
  };

  expect(() => reportError({ recordError }, new Error('Failed'))).not.toThrow();
});
