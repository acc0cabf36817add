import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioList, type OptionsProps } from '@/components/ui/Choices';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Input } from '@/components/ui/TextField';

/** A longer list gains a search box, and shows only this many matches. */
const MAX_OPTION_COUNT = 15;

interface ChoiceSheetProps<Value extends string> extends OptionsProps<Value> {
  isOpen: boolean;
  onClose(): void;
}

/** A sheet that closes as soon as an option is chosen. `label` is its title. */
export function ChoiceSheet<Value extends string>({
  isOpen,
  onClose,
  onChange,
  ...props
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={props.label}>
      <SearchableOptions
        {...props}
        onChange={(value) => {
          onClose();
          onChange(value);
        }}
      />
    </Sheet>
  );
}

export function SearchableOptions<Value extends string>({
  options,
  ...props
}: OptionsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label }) =>
    label.toLowerCase().includes(search.trim().toLowerCase()),
  );
  return (
    <>
      {options.length > MAX_OPTION_COUNT && (
        <Input
          icon="search"
          label={t('notes.choices.search')}
          placeholder={t('notes.choices.search')}
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {matches.length > 0 ? (
        <RadioList {...props} options={matches.slice(0, MAX_OPTION_COUNT)} />
      ) : (
        <Text variant="supporting">{t('notes.choices.noMatch')}</Text>
      )}
      {matches.length > MAX_OPTION_COUNT && (
        <Text variant="supporting">
          {t('notes.choices.more', { count: matches.length - MAX_OPTION_COUNT })}
        </Text>
      )}
    </>
  );
}
