import type { Unsubscribe } from '../../../src/device/core';

export interface PreviewCommand<Payload> {
  send(payload: Payload): void;
  subscribe(listener: (payload: Payload) => void): Unsubscribe;
}

export interface PreviewSetting<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): Unsubscribe;
}

/** An event that the dev menu or a test sends to the device stand-ins, across frames. */
export function definePreviewCommand<Payload = void>(name: string): PreviewCommand<Payload> {
  const channelName = `preview:${name}`;
  const sender = new BroadcastChannel(channelName);
  return {
    send: (payload) => sender.postMessage(payload),
    subscribe(listener) {
      const receiver = new BroadcastChannel(channelName);
      receiver.onmessage = (event) => listener(event.data);
      return () => receiver.close();
    },
  };
}

/** A state of the simulated phone. It persists across reloads. */
export function definePreviewSetting<Value>(
  name: string,
  defaultValue: Value,
): PreviewSetting<Value> {
  const storageKey = `preview:${name}`;
  const change = definePreviewCommand<Value>(name);
  let currentValue: Value = JSON.parse(localStorage.getItem(storageKey) ?? 'null') ?? defaultValue;
  // Channels receive in order of creation, so this runs before any later subscriber.
  change.subscribe((value) => {
    currentValue = value;
    localStorage.setItem(storageKey, JSON.stringify(value));
  });
  return { getValue: () => currentValue, setValue: change.send, subscribe: change.subscribe };
}
