import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

export const IsInSheetContext = createContext(false);
export const TopSheetIdContext = createContext<string | undefined>(undefined);
export const SetOpenSheetIdsContext = createContext<Dispatch<SetStateAction<string[]>>>(
  () => undefined,
);

/** Sheets render here, so they see the contexts above it and none of those inside a screen. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  return (
    <SetOpenSheetIdsContext value={setOpenSheetIds}>
      <TopSheetIdContext value={openSheetIds.at(-1)}>
        <BottomSheetModalProvider>
          <View style={styles.content} aria-hidden={openSheetIds.length > 0}>
            {children}
          </View>
        </BottomSheetModalProvider>
      </TopSheetIdContext>
    </SetOpenSheetIdsContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
