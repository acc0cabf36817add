export function useReviewCount(): number {
  return 0;
}
