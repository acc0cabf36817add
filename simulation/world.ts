import type { TestOrganisation } from '@/dev/testing/testOrganisation';
import type { UploadDraft } from '@/lib/media/upload';
import type { NewOutboxItem } from '@/lib/sync/outboxItem';

import type { FaultyPhone } from './faultyPhone';
import type { Random } from './random';
import type { SimulatedRoster } from './roster';

export interface Photo {
  id: string;
  target: UploadDraft['target'];
  bytes: Uint8Array;
}

/** The state of one run. */
export interface World {
  organisation: TestOrganisation;
  roster: SimulatedRoster;
  phone: FaultyPhone;
  random: Random;
  /** The records that the app told the worker were saved, oldest first. */
  submittedItems: NewOutboxItem[];
  submittedPhotos: Photo[];
  /** The records that were made invalid on purpose. */
  invalidIds: Set<string>;
  /** The id of each refused note, by the id of the note that replaced it. */
  replacedIds: Map<string, string>;
}
