import { useEffect, useRef } from 'react';
import { useServices } from '../services/context';
import { subscribeToReconnect } from '../services/reconnect';
import { Channel, type ChannelListener } from './channel';

/** Holds a subscription while the component is mounted and `channelName` is not null. */
export function useChannel(channelName: string | null, token: string | undefined, listener: ChannelListener): void {
  const { serverUrl, network } = useServices();
  const listenerRef = useRef(listener);
  useEffect(() => {
    listenerRef.current = listener;
  });

  useEffect(() => {
    if (channelName === null) return undefined;
    const channel = new Channel(
      serverUrl,
      { channel: channelName, token },
      {
        onMessage: (message) => listenerRef.current.onMessage(message),
        onSyncNeeded: () => listenerRef.current.onSyncNeeded(),
      },
    );
    const unsubscribe = subscribeToReconnect(network, () => channel.reconnect());
    return () => {
      unsubscribe();
      channel.close();
    };
  }, [serverUrl, network, channelName, token]);
}
