import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { FontScaleContext } from '@/hooks/useFontScale';

declare global {
  interface Window {
    setFontScale(fontScale: number): void;
  }
}

/** A browser always reports a font scale of 1, so the screenshots set their own. */
export function FontScaleProvider({ children }: { children: ReactNode }): ReactElement {
  const [fontScale, setFontScale] = useState(1);
  useEffect(() => {
    window.setFontScale = setFontScale;
  }, []);
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}
