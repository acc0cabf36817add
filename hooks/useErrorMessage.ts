import { useTranslation } from 'react-i18next';

import { getErrorCode, getErrorKind } from '@/lib/api/errors';
import { StorageError } from '@/lib/storage/encryptedStorage';

type MessagesByCode = Readonly<Record<string, string>>;

/** Returns a function that puts any error into the user's words. */
export function useErrorMessage(): (error: unknown, messagesByCode?: MessagesByCode) => string {
  const { t } = useTranslation();
  return (error, messagesByCode = {}) => {
    const code = getErrorCode(error) ?? '';
    if (messagesByCode[code]) return messagesByCode[code];
    if (code === 'not_found') return t('common.errors.notFound');
    if (error instanceof StorageError) return t('common.errors.storage');
    return t(`common.errors.${getErrorKind(error) ?? 'unknown'}`);
  };
}
