import { DeviceSelect, Section } from './controls.js';

const PERMISSION_OPTIONS = { Allowed: 'granted', 'Not asked yet': 'denied', Refused: 'blocked' };

const DEVICE_FIELDS = [
  { field: 'isOnline', label: 'Network', options: { Online: true, 'Airplane mode': false } },
  { field: 'isAppActive', label: 'App', options: { 'On screen': true, 'In a pocket': false } },
  {
    field: 'locale',
    label: 'Language and region',
    options: {
      'English (metric)': 'en-GB',
      'English (US)': 'en-US',
      German: 'de-DE',
      Spanish: 'es-ES',
      French: 'fr-FR',
    },
  },
  { field: 'fontScale', label: 'Text size', options: { '100%': 1, '130%': 1.3, '200%': 2 } },
  { field: 'accuracyM', label: 'GPS signal', options: { Good: 5, Weak: 60 } },
  { field: 'hasGpsFixes', label: 'GPS fixes', options: { Arriving: true, Silent: false } },
  {
    field: 'isPrecise',
    label: 'Location accuracy',
    options: { Precise: true, Approximate: false },
  },
  { field: 'locationPermission', label: 'Location permission', options: PERMISSION_OPTIONS },
  { field: 'backgroundPermission', label: 'Background permission', options: PERMISSION_OPTIONS },
  {
    field: 'notificationPermission',
    label: 'Notification permission',
    options: PERMISSION_OPTIONS,
  },
  { field: 'hasExactAlarms', label: 'Exact alarms', options: { Allowed: true, Refused: false } },
  {
    field: 'isSpeechAvailable',
    label: 'Speech engine',
    options: { Working: true, 'Shut down': false },
  },
  { field: 'motionPermission', label: 'Motion permission', options: PERMISSION_OPTIONS },
  {
    field: 'motionType',
    label: 'Motion readings',
    options: {
      None: null,
      Walking: 'walking',
      Running: 'running',
      Cycling: 'cycling',
      'In a vehicle': 'automotive',
      Stationary: 'stationary',
      Unknown: 'unknown',
    },
  },
  { field: 'cameraPermission', label: 'Camera permission', options: PERMISSION_OPTIONS },
  {
    field: 'promptResponse',
    label: 'Answer to system prompts',
    options: { Allow: 'granted', Refuse: 'blocked' },
  },
];

export function DeviceSection({ device, drivers }) {
  return (
    <Section title="Phone">
      {DEVICE_FIELDS.map((props) => (
        <DeviceSelect key={props.field} device={device} {...props} />
      ))}
      <div className="buttons">
        <button onClick={drivers.backgroundSync.runTask}>Run the background upload</button>
      </div>
      <form action={(formData) => drivers.camera.presentQrCode(formData.get('text'))}>
        <input name="text" aria-label="QR content" placeholder="QR content" required />
        <button>Show to camera</button>
      </form>
    </Section>
  );
}
