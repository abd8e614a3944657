import { readingSchema, type Reading } from '@social-story/core/story/reading-schema.ts';
import { reminderSchema, type Reminder } from '@social-story/core/story/reminder-schema.ts';
import type { Services } from '../platform/services.ts';
import { DeviceStatusStore } from './device-status-store.ts';
import { MediaStore } from './media-store.ts';
import {
  createEmptyForm,
  newStoryFormSchema,
  pendingDraftSchema,
  type NewStoryForm,
  type PendingDraft,
} from './new-story-form.ts';
import { PendingPictureStore } from './pending-picture-store.ts';
import { PermissionStore } from './permission-store.ts';
import { PersistedMap } from './persisted-map.ts';
import { PersistedValue } from './persisted-value.ts';
import { PurchaseStore } from './purchase-store.ts';
import { readerSettingsSchema, type ReaderSettings } from './reader-settings.ts';
import { RecordStorage } from './record-storage.ts';
import { SessionStore } from './session-store.ts';
import { settingsSchema, type Settings } from './settings.ts';
import { StoryItemStore } from './story-item-store.ts';
import { StoryStore } from './story-store.ts';
import { SyncStore } from './sync-store.ts';

export interface Stores {
  storage: RecordStorage;
  deviceStatus: DeviceStatusStore;
  permissions: PermissionStore;
  purchase: PurchaseStore;
  media: MediaStore;
  stories: StoryStore;
  sync: SyncStore;
  readings: StoryItemStore<Reading>;
  reminders: StoryItemStore<Reminder>;
  session: SessionStore;
  settings: PersistedValue<Settings>;
  readerSettings: PersistedValue<ReaderSettings>;
  newStoryForm: PersistedValue<NewStoryForm>;
  /** By account id. */
  pendingDrafts: PersistedMap<PendingDraft>;
  pendingPictures: PendingPictureStore;
}

export async function loadStores(services: Services): Promise<Stores> {
  const storage = new RecordStorage(services);
  const session = new SessionStore(storage, services);
  const persistedStores = {
    storage,
    stories: new StoryStore(storage, services.clock, session),
    sync: new SyncStore(storage, session),
    readings: new StoryItemStore(storage, 'readings/', readingSchema),
    reminders: new StoryItemStore(storage, 'reminders/', reminderSchema),
    session,
    settings: new PersistedValue(storage, 'settings', settingsSchema, settingsSchema.parse({})),
    readerSettings: new PersistedValue(
      storage,
      'reader-settings',
      readerSettingsSchema,
      readerSettingsSchema.parse({}),
    ),
    newStoryForm: new PersistedValue(storage, 'new-story-form', newStoryFormSchema, createEmptyForm()),
    pendingDrafts: new PersistedMap(storage, 'pending-draft/', pendingDraftSchema),
    pendingPictures: new PendingPictureStore(storage),
  };
  await Promise.all(Object.values(persistedStores).map((store) => store.load()));
  return {
    deviceStatus: new DeviceStatusStore(),
    permissions: new PermissionStore(),
    purchase: new PurchaseStore(),
    media: new MediaStore(services.fileSystem),
    ...persistedStores,
  };
}
