import { useRecordList } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useTime';
import { groupByPeriod, type FundingPeriods } from '@/lib/funding/categories';

export function useFundingPeriods(clientId: string): FundingPeriods {
  const categories = useRecordList('fundingCategories');
  const clientCategories = categories.filter((category) => category.clientId === clientId);
  return groupByPeriod(clientCategories, useToday());
}
