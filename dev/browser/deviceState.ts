/** The simulated phone keeps its state in localStorage, where tests also read and write it. */
export const deviceStateKeys = {
  cameraPermission: 'device/cameraPermission',
  cameraFailure: 'device/cameraFailure',
  events: 'device/events',
};

export interface DeviceEvent {
  type: 'call' | 'settings' | 'sharedFile' | 'sharedText' | 'vibration';
  value: string;
}

export function parseDeviceEvents(json: string | null): DeviceEvent[] {
  return JSON.parse(json ?? '[]') as DeviceEvent[];
}

export function recordDeviceEvent(type: DeviceEvent['type'], value: string): void {
  const events = parseDeviceEvents(localStorage.getItem(deviceStateKeys.events));
  localStorage.setItem(deviceStateKeys.events, JSON.stringify([...events, { type, value }]));
}
