import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

type HostElement = NonNullable<typeof screen.root>;

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];

export interface Control {
  role: string | undefined;
  name: string;
}

/** Lists every pressable element and text input that a screen reader can reach. */
export function listControls(): Control[] {
  return screen.container
    .queryAll((element) => element.type === 'TextInput' || isPressable(element))
    .filter((element) => !isHiddenFromAccessibility(element))
    .map((element) => ({ role: getRole(element), name: getName(element).trim() }));
}

export function hasRoleAndName({ role, name }: Control): boolean {
  return [...CONTROL_ROLES, 'textbox'].includes(role ?? '') && name !== '';
}

// React Native gives `onClick` to the host view of every Pressable and Touchable.
function isPressable({ props }: HostElement): boolean {
  return props.onClick !== undefined || props.onPress !== undefined;
}

function getRole({ type, props }: HostElement): string | undefined {
  return type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole);
}

function getName(node: HostElement | string): string {
  if (typeof node === 'string') return node;
  // An icon is a hidden glyph, so it names nothing.
  if (isHiddenFromAccessibility(node)) return '';
  const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
  return label ?? node.children.map(getName).join(' ');
}
