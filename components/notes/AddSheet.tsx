import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientOptions } from '@/components/clients/ClientOptions';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { useClientOptions, type ClientOption } from '@/hooks/useClientOptions';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useDueClientId } from '@/hooks/useShifts';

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

/** Starts a record for the client whose shift is due, or for one that the user chooses. */
export function AddSheet({ isOpen, onClose }: AddSheetProps): ReactElement | null {
  return isOpen ? <OpenAddSheet onClose={onClose} /> : null;
}

function OpenAddSheet({ onClose }: Pick<AddSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const clients = useClientOptions();
  const [clientId, setClientId] = useState(useDueClientId());
  // While the sheet asks for a client: the action to start next, if one was chosen.
  const [clientPrompt, setClientPrompt] = useState<{ action?: ActionName } | null>(null);
  const client = clients.find(({ id }) => id === clientId);

  function startRecord(action: ActionName, clientId: string | undefined): void {
    // The editor asks for a missing client itself, so that an incident report opens at once.
    if (action === 'note' || action === 'incident') {
      onClose();
      navigation.navigate('NoteEditor', {
        clientId,
        type: action === 'note' ? 'progress' : action,
      });
    } else if (clientId) {
      onClose();
      navigation.navigate(action === 'photo' ? 'MediaCapture' : 'FormPicker', { clientId });
    } else {
      setClientPrompt({ action });
    }
  }

  function chooseClient({ id }: ClientOption): void {
    if (clientPrompt?.action) return startRecord(clientPrompt.action, id);
    setClientId(id);
    setClientPrompt(null);
  }

  if (clientPrompt) {
    return (
      <Sheet isOpen onClose={onClose} title={t('clients.choice.question')}>
        <ClientOptions clientId={clientId} onChoose={chooseClient} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={client ? t('notes.add.title', { name: client.name }) : t('notes.add.question')}
    >
      <ListGroup>
        {ACTIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`notes.add.${name}`)}
            subtitle={t(`notes.add.${name}Hint`)}
            onPress={() => startRecord(name, client?.id)}
          />
        ))}
      </ListGroup>
      {client && clients.length > 1 && (
        <Button
          variant="secondary"
          icon="users"
          label={t('notes.add.changeClient')}
          onPress={() => setClientPrompt({})}
        />
      )}
    </Sheet>
  );
}
