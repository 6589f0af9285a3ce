import { eventSettingsSchema, type EventSettings } from '@golf/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/context';
import { goBack } from '../../ui/navigation';
import { EventGate, type EventProps } from './event-gate';
import { SettingsForm } from './settings-form';
import { useEventApi } from './use-event-api';

const DEFAULT_SETTINGS: EventSettings = {
  name: '',
  type: 'trip',
  scoringMode: 'teamMatch',
  winPts: 1,
  halvePts: 0.5,
  nassauCounting: 'overall',
  bonuses: [5, 3, 1],
  bestN: null,
};

export function NewEventScreen(): ReactNode {
  const [eventId] = useState(useServices().createId);
  const eventApi = useEventApi(eventId);
  const createEvent = async (settings: EventSettings): Promise<void> => {
    await eventApi.createEvent(settings);
    router.replace(`/event/${eventId}`);
  };
  return (
    <SettingsForm
      title="New event"
      submitLabel="Create event"
      initialSettings={DEFAULT_SETTINGS}
      onSubmit={createEvent}
    />
  );
}

function SettingsEditor({ event }: EventProps): ReactNode {
  const eventApi = useEventApi(event.id);
  const currentSettings = eventSettingsSchema.parse(event);
  const [initialSettings] = useState(currentSettings);
  // Only the fields edited here are applied, so that another organizer's edits to the others survive.
  const saveSettings = async (settings: EventSettings): Promise<void> => {
    const editedEntries = Object.entries(settings).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(initialSettings[key as keyof EventSettings]),
    );
    await eventApi.saveSettings({ ...currentSettings, ...Object.fromEntries(editedEntries) }, event.settingsRevision);
    goBack();
  };
  return (
    <SettingsForm
      title="Edit event"
      submitLabel="Save event"
      initialSettings={initialSettings}
      onSubmit={saveSettings}
    />
  );
}

export function EventSettingsScreen(): ReactNode {
  return <EventGate>{(event) => <SettingsEditor event={event} />}</EventGate>;
}
