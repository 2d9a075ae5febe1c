import { DeviceSelect, Section, useActionRunner } from './controls.js';

const SPEED_UP_OPTIONS = { '×1': 1, '×5': 5, '×10': 10, '×30': 30, '×100': 100 };

export function MovementSection({ world, device, gps, routePlayer }) {
  const { runAction, errorText } = useActionRunner();

  function replayGpxFile(input, mode) {
    const [file] = input.files;
    input.value = '';
    if (file) runAction(async () => routePlayer.playGpx(await file.text(), mode));
  }

  return (
    <Section title="Movement" errorText={errorText}>
      <p>Start an activity and the phone sets off by itself. Click the map to travel there.</p>
      <div className="buttons">
        {Object.values(world.routes).map((route) => (
          <button key={route.label} onClick={() => runAction(() => routePlayer.playRoute(route))}>
            {route.label}
          </button>
        ))}
        <button onClick={() => gps.playSteps([])}>Stand still</button>
        <button onClick={() => gps.teleportTo(world.home)}>Jump to the start</button>
      </div>
      <DeviceSelect device={device} field="speedUp" label="Speed-up" options={SPEED_UP_OPTIONS} />
      <DeviceSelect
        device={device}
        field="isAutoplayEnabled"
        label="Set off automatically"
        options={{ Yes: true, No: false }}
      />
      <label>
        Replay GPX on foot
        <input
          type="file"
          accept=".gpx"
          onChange={(event) => replayGpxFile(event.target, 'walk')}
        />
      </label>
      <label>
        Replay GPX by bike
        <input
          type="file"
          accept=".gpx"
          onChange={(event) => replayGpxFile(event.target, 'bike')}
        />
      </label>
    </Section>
  );
}
