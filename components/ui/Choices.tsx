import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsTextLarge } from '@/hooks/useFontScale';

import { Icon } from './Icon';
import { ListGroup, ListRow, type ListRowProps } from './List';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionsProps<Value extends string> {
  /** The accessible name of the group. Wrap the control in `Field` for a visible one. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

export function RadioList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionsProps<Value>): ReactElement {
  const { playSelection } = useFeedback();
  return (
    <ListGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ListRow
          key={option.value}
          title={option.label}
          subtitle={option.description}
          trailing={<CheckMark isChecked={option.value === value} borderRadius={RADII.round} />}
          accessibility={{ role: 'radio', 'aria-checked': option.value === value }}
          onPress={() => {
            playSelection();
            onChange(option.value);
          }}
        />
      ))}
    </ListGroup>
  );
}

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'value'> {
  isChecked: boolean;
  isDisabled?: boolean;
  onChange(isChecked: boolean): void;
}

function useToggle(
  role: 'checkbox' | 'switch',
  { isChecked, isDisabled, onChange, ...row }: ToggleRowProps,
): ListRowProps {
  const { playSelection } = useFeedback();
  return {
    ...row,
    accessibility: { role, 'aria-checked': isChecked, disabled: isDisabled },
    onPress() {
      playSelection();
      onChange(!isChecked);
    },
  };
}

export function CheckboxRow(props: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...useToggle('checkbox', props)}
      leading={
        <View style={useIsTextLarge() && styles.largeTextCheckbox}>
          <CheckMark isChecked={props.isChecked} borderRadius={RADII.badge} />
        </View>
      }
      trailing={null}
    />
  );
}

export function SwitchRow(props: ToggleRowProps): ReactElement {
  const colors = useColors();
  const { isChecked } = props;
  const track = (
    <View
      style={[
        styles.track,
        isChecked
          ? { backgroundColor: colors.action, borderColor: colors.action, alignItems: 'flex-end' }
          : { borderColor: colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors[isChecked ? 'onAction' : 'outline'] }]}>
        {isChecked && <Icon name="check" size={14} color="action" />}
      </View>
    </View>
  );
  return <ListRow {...useToggle('switch', props)} trailing={track} />;
}

function CheckMark(props: { isChecked: boolean; borderRadius: number }): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.mark,
        { borderRadius: props.borderRadius, borderColor: colors.outline },
        props.isChecked && { backgroundColor: colors.action, borderColor: colors.action },
      ]}
    >
      {props.isChecked && <Icon name="check" size={16} color="onAction" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 26, height: 26, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  largeTextCheckbox: { marginRight: SPACING.sm },
  track: { width: 52, padding: 3, borderWidth: 2, borderRadius: RADII.round },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
