import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { useDefaultShift } from '@/hooks/useDefaultShift';
import { useRecordList } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { getClientName } from '@/lib/people/names';

import { SearchableOptions } from './ChoiceSheet';

const ACTIONS = [
  { name: 'note', icon: 'edit-3' },
  { name: 'incident', icon: 'alert-triangle' },
  { name: 'photo', icon: 'camera' },
  { name: 'form', icon: 'clipboard' },
] as const;

type ActionName = (typeof ACTIONS)[number]['name'];

interface AddSheetProps {
  isOpen: boolean;
  onClose(): void;
}

/** Starts a record for the current client, or asks which client. */
export function AddSheet({ isOpen, onClose }: AddSheetProps): ReactElement | null {
  return isOpen ? <OpenAddSheet onClose={onClose} /> : null;
}

function OpenAddSheet({ onClose }: Pick<AddSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const clients = useRecordList('clients');
  const shift = useDefaultShift();
  const onlyClientId = clients.length === 1 ? clients[0]?.id : undefined;
  const [clientId, setClientId] = useState(shift?.clientId ?? onlyClientId);
  const client = clients.find(({ id }) => id === clientId);

  function startRecord(action: ActionName, clientId: string): void {
    const target = { clientId, shiftId: shift?.clientId === clientId ? shift.id : undefined };
    onClose();
    if (action === 'note') navigation.navigate('NoteEditor', target);
    if (action === 'incident') navigation.navigate('NoteEditor', { ...target, type: 'incident' });
    if (action === 'photo') navigation.navigate('MediaCapture', { clientId });
    if (action === 'form') navigation.navigate('FormPicker', target);
  }

  if (!client) {
    const options = clients
      .map((entry) => ({ value: entry.id, label: getClientName(entry) }))
      .sort((first, second) => first.label.localeCompare(second.label));
    const question = t('notes.add.clientQuestion');
    return (
      <Sheet isOpen onClose={onClose} title={question}>
        {options.length > 0 ? (
          <SearchableOptions
            label={question}
            options={options}
            value={null}
            onChange={setClientId}
          />
        ) : (
          <EmptyState
            icon="users"
            title={t('notes.add.noClientsTitle')}
            message={t('notes.add.noClientsMessage')}
          />
        )}
      </Sheet>
    );
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('notes.add.title', { name: getClientName(client) })}>
      <ListGroup>
        {ACTIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`notes.add.${name}`)}
            subtitle={t(`notes.add.${name}Hint`)}
            onPress={() => startRecord(name, client.id)}
          />
        ))}
      </ListGroup>
      {clients.length > 1 && (
        <Button
          variant="secondary"
          icon="users"
          label={t('notes.add.changeClient')}
          onPress={() => setClientId(undefined)}
        />
      )}
    </Sheet>
  );
}
