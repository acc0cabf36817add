export function AddSheet(_props: { isOpen: boolean; onClose: () => void }): null {
  return null;
}
