import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { getSpentFraction, isOverspent, type FundingCategory } from '@/lib/funding/categories';

export function SpendingBar({ category }: { category: FundingCategory }): ReactElement {
  const { t } = useTranslation();
  return (
    <ProgressBar
      label={t('portal.funding.spentLabel', { name: category.name })}
      fraction={getSpentFraction(category)}
      color={isOverspent(category) ? 'danger' : 'success'}
    />
  );
}
